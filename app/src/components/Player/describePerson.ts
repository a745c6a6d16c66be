import { countryName } from '@golf/core/countries';
import type { Person, Relation } from '@golf/core/schemas/friend';

const RELATIONS: Record<Relation, string | null> = {
  self: 'You',
  none: null,
  sent: 'Request sent',
  received: 'Wants to be your friend',
  friends: 'Friend',
};

/** "Friend · Ireland". The country helps to tell namesakes apart. */
export function describePerson({ relation, country }: Person): string {
  return [RELATIONS[relation], country && countryName(country)].filter(Boolean).join(' · ');
}
