import type { PlayerResult } from '../schemas/results';
import type { Round, RoundPlayer } from '../schemas/round';
import { roundedQuotient, toTenths } from '../scoring/arithmetic';
import { holeNumbers, teeOf } from '../scoring/holes';
import { STANDARD_SLOPE } from './courseHandicap';

/** (113 / slope) × (adjusted gross − rating − pcc), to 0.1. */
export function differential(score: { adjustedGross: number; rating: number; slope: number; pcc: number }): number {
  const overRatingTenths = 10 * (score.adjustedGross - score.pcc) - toTenths(score.rating);
  return roundedQuotient(STANDARD_SLOPE * overRatingTenths, score.slope) / 10;
}

const REASONS = {
  unlocked: 'The round is not locked yet',
  nineHoles: 'Only 18-hole rounds count',
  withdrawn: 'A withdrawn card does not count',
  incomplete: 'The round was locked incomplete',
  unrated: 'The tee has no course rating and slope',
} as const;

export type Exclusion = keyof typeof REASONS;

export type RoundDifferential =
  | { differential: number; exclusion: null; reason: null }
  | { differential: null; exclusion: Exclusion; reason: string };

const excluded = (exclusion: Exclusion): RoundDifferential => ({
  differential: null,
  exclusion,
  reason: REASONS[exclusion],
});

/** What one seat's round gives the handicap index, or why it gives nothing. */
export function roundDifferential(
  round: Pick<Round, 'status' | 'incomplete' | 'pcc' | 'holes' | 'tees' | 'teeSetId'>,
  player: Pick<RoundPlayer, 'teeSetId' | 'withdrawn'>,
  { adjustedGross, complete }: Pick<PlayerResult, 'adjustedGross' | 'complete'>,
): RoundDifferential {
  const { rating, slope } = teeOf(round, player);
  if (round.status !== 'locked') return excluded('unlocked');
  if (holeNumbers(round).length !== 18) return excluded('nineHoles');
  if (player.withdrawn) return excluded('withdrawn');
  if (round.incomplete || !complete || adjustedGross === null) return excluded('incomplete');
  if (rating === null || slope === null) return excluded('unrated');
  return {
    differential: differential({ adjustedGross, rating, slope, pcc: round.pcc }),
    exclusion: null,
    reason: null,
  };
}
