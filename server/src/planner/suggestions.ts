import { wordsOf } from '@golf/core/courses/search';
import type { Credit } from '@golf/core/schemas/place';
import type { Suggestion } from '@golf/core/schemas/planner';
import type { Candidate } from './candidates';

export const MOST_SUGGESTIONS = 8;
const LONGEST_TITLE = 100;

export type CreditedSuggestion = Suggestion & { credits: Credit[] };

/** The name and position are always the map's own, whoever chose the place. A town can be for a meal or a visit. */
export function suggestionAt(candidate: Candidate, wanted: Suggestion['type'], reason = ''): CreditedSuggestion {
  const { group, name, lat, lng, facts, credits } = candidate;
  const type = group === 'town' ? wanted : group === 'food' ? 'meal' : 'activity';
  const title = {
    food: name,
    sight: name,
    course: `Play ${name}`,
    town: type === 'meal' ? `Eat out in ${name}` : `Explore ${name}`,
  }[group];
  const notes = `${facts} ${reason}`.trim();
  return {
    type,
    title: [...title].slice(0, LONGEST_TITLE).join(''),
    notes,
    placeName: name,
    lat,
    lng,
    verified: true,
    credits,
  };
}

const ASKS_FOR = {
  food: /^(eat|eating|food|meals?|dinners?|dine|dining|lunch|breakfast|supper|restaurants?|pubs?|bars?|cafes?|coffee|drinks?|beers?|steak|seafood|pizza|curry|hungry)$/,
  golf: /^(courses?|play|links|holes)$/,
  outing: /^(do|see|visit|sights?|sightseeing|explore|activity|activities|museums?|castles?|beach|walks?|rainy?)$/,
};

/** With no model: the nearest places of the kinds that the prompt's words ask for, or of every kind. */
export function suggestFromPlaces(prompt: string, candidates: Candidate[]): CreditedSuggestion[] {
  const of = (group: Candidate['group'], type: Suggestion['type']): CreditedSuggestion[] =>
    candidates.filter((candidate) => candidate.group === group).map((candidate) => suggestionAt(candidate, type));
  const orTowns = (found: CreditedSuggestion[], type: Suggestion['type']): CreditedSuggestion[] =>
    found.length > 0 ? found : of('town', type);
  const offers = {
    food: orTowns(of('food', 'meal'), 'meal'),
    outing: orTowns(of('sight', 'activity'), 'activity'),
    golf: of('course', 'activity'),
  };

  const words = wordsOf(prompt);
  const kinds = Object.keys(offers) as (keyof typeof offers)[];
  const asked = kinds.filter((kind) => words.some((word) => ASKS_FOR[kind].test(word)));
  const shown = asked.length > 0 ? asked : kinds;
  return shown
    .flatMap((kind) => offers[kind].slice(0, Math.ceil(MOST_SUGGESTIONS / shown.length)))
    .slice(0, MOST_SUGGESTIONS);
}
