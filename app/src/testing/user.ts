import type { Me } from '@golf/core/schemas/account';
import { useSession } from '@/stores/session';

export const ana: Me = {
  id: '0a0a0a0a-0000-4000-8000-000000000001',
  displayName: 'Ana',
  country: 'GB',
  defaultVisibility: 'private',
  units: 'yd',
  startingIndex: null,
  handicapIndex: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

export function signInAs(user = ana) {
  useSession.setState({ status: 'signedIn', token: `token-${user.id}`, user });
}
