import { gameSides } from '@golf/core/games/registry';
import { formatHandicap, parseHandicap } from '@golf/core/handicap/handicapText';
import { setupProblem, type Arrangement, type SetupProblem } from '@golf/core/rounds/arrangement';
import type { CourseDetail, TeeSet } from '@golf/core/schemas/course';
import type { Round, RoundPlayer } from '@golf/core/schemas/round';
import { previewSetup, type LocalSetup } from '@/services/rounds/localSetup';
import { today } from './dates';
import { withPlayersRenamed, withSides } from './gameSetup';
import { newId } from './newId';

export interface DraftPlayer extends Pick<RoundPlayer, 'id' | 'userId' | 'name' | 'tripMemberId' | 'withdrawn'> {
  /** As typed. Null follows the player's own account. */
  indexText: string | null;
  /** What an account played off last time, for one that has no index of its own. */
  lastIndex?: number | null;
  /** Typed by the host, in place of the one that the index gives. */
  courseHandicap: number | null;
  /** Null is the round's tee. */
  teeSetId: string | null;
}

/** Someone who can be put on the card. */
export interface Candidate extends Pick<DraftPlayer, 'name'>, Partial<Pick<DraftPlayer, 'userId' | 'tripMemberId'>> {
  /** Left out, an account plays off its own. */
  handicapIndex?: number | null;
}

/** What the round form holds. */
export interface RoundDraft extends Pick<Round, 'date' | 'holes' | 'startHole' | 'sideGames'> {
  course: CourseDetail | null;
  teeSetId: string | null;
  /** Copies that stand in front of the course's own: a round's, and any edited in the form. */
  tees: TeeSet[];
  players: DraftPlayer[];
  /** Typed, but not yet added. */
  guestName: string;
}

/** A round that a draft starts from. */
export type PastRound = Arrangement & Pick<Round, 'courseId' | 'courseName'>;

/** The index of an account that the user knows, such as a friend's. */
export type IndexLookup = (userId: string | null) => number | null;

const indexTextOf = (index: number | null): string => (index === null ? '' : formatHandicap(index));

export function seatCandidate({ name, userId = null, tripMemberId = null, handicapIndex }: Candidate): DraftPlayer {
  const indexText = handicapIndex === undefined ? null : indexTextOf(handicapIndex);
  return { id: newId(), userId, name, tripMemberId, withdrawn: false, indexText, courseHandicap: null, teeSetId: null };
}

export function shownIndex(player: DraftPlayer, indexOf: IndexLookup): string {
  return player.indexText ?? indexTextOf(indexOf(player.userId) ?? player.lastIndex ?? null);
}

export function blankDraft(me: Candidate): RoundDraft {
  const players = [seatCandidate(me)];
  return {
    course: null,
    teeSetId: null,
    tees: [],
    date: today(),
    holes: 'all',
    startHole: 1,
    players,
    sideGames: [],
    guestName: '',
  };
}

/** The course as far as a round's own copy knows it, which is enough to play it with no signal. */
function courseOf({ courseId, courseName, tees }: PastRound): CourseDetail {
  const holes = tees[0]?.pars.length === 9 ? 9 : 18;
  const unknown = {
    town: null,
    region: null,
    knownPars: null,
    mine: false,
    country: '',
    lat: null,
    lng: null,
    source: '',
    favourite: false,
  };
  return { ...unknown, id: courseId, name: courseName, holes, teeSets: tees.map((tee) => ({ ...tee, mine: false })) };
}

function draftOf(round: PastRound): RoundDraft {
  const { teeSetId, tees, date, holes, startHole, sideGames } = round;
  const players = round.players.map((player) => ({
    ...seatCandidate(player),
    id: player.id,
    withdrawn: player.withdrawn,
    courseHandicap: player.courseHandicapTyped ? player.courseHandicap : null,
    teeSetId: player.teeSetId === teeSetId ? null : player.teeSetId,
  }));
  return { course: courseOf(round), teeSetId, tees, date, holes, startHole, players, sideGames, guestName: '' };
}

/** A round to edit. Once play has begun its games name their players, so that a latecomer upsets no bet. */
export function draftToEdit(round: Round): RoundDraft {
  if (round.scores.length === 0) return draftOf(round);
  return { ...draftOf(round), sideGames: round.sideGames.map((game) => withSides(game, gameSides(game, round))) };
}

/** The same course, group and games again today. Accounts play off their present index, and tees as they now are. */
export function draftToRepeat(round: PastRound): RoundDraft {
  const past = draftOf(round);
  const newIds = new Map(past.players.map(({ id }) => [id, newId()]));
  return {
    ...past,
    date: today(),
    tees: [],
    players: past.players.map((player, at) => ({
      ...player,
      id: newIds.get(player.id) ?? player.id,
      tripMemberId: null,
      withdrawn: false,
      indexText: player.userId ? null : player.indexText,
      lastIndex: round.players[at]?.handicapIndex,
    })),
    sideGames: past.sideGames.map((game) => ({ ...withPlayersRenamed(game, (id) => newIds.get(id)), id: newId() })),
  };
}

/** Moves a draft to another course, keeping the colour of tee where it has one. */
export function atCourse(draft: RoundDraft, course: CourseDetail): Partial<RoundDraft> {
  if (course.id === draft.course?.id) return { course };
  const lastTeeName = draft.course?.teeSets.find(({ id }) => id === draft.teeSetId)?.name;
  const tee = course.teeSets.find(({ name }) => name === lastTeeName) ?? course.teeSets[0];
  const players = draft.players.map((player) => ({ ...player, teeSetId: null, courseHandicap: null }));
  return { course, teeSetId: tee?.id ?? null, tees: [], holes: 'all', startHole: 1, players };
}

export function withoutPlayer(draft: RoundDraft, playerId: string): Partial<RoundDraft> {
  return {
    players: draft.players.filter(({ id }) => id !== playerId),
    sideGames: draft.sideGames.map((game) => withPlayersRenamed(game, (id) => (id === playerId ? undefined : id))),
  };
}

/** A draft as it would be played. Without a tee there is nothing to arrange yet. */
interface Review {
  plan: { setup: LocalSetup; arrangement: Arrangement } | null;
  problems: SetupProblem[];
}

export function reviewDraft(draft: RoundDraft, tees: TeeSet[], indexOf: IndexLookup): Review {
  const problems: SetupProblem[] = [];
  const players = draft.players.map((player, at) => {
    const { value, problem } = parseHandicap(shownIndex(player, indexOf));
    if (problem) problems.push({ field: `players.${at}.handicapIndex`, message: problem });
    const { name, indexText, lastIndex, teeSetId, ...seat } = player;
    return { ...seat, seat: at + 1, guestName: name, teeSetId: teeSetId ?? undefined, handicapIndex: value };
  });
  if (draft.guestName.trim()) {
    problems.push({
      field: 'guestName',
      message: `Tap Add guest to put ${draft.guestName.trim()} on the card, or clear the name`,
    });
  }

  const { course, teeSetId, date, holes, startHole, sideGames } = draft;
  if (!course)
    return { plan: null, problems: [{ field: 'course', message: 'Choose where you are playing' }, ...problems] };
  if (!teeSetId)
    return { plan: null, problems: [{ field: 'teeSetId', message: 'Add a tee from the printed card' }, ...problems] };

  const setup = { teeSetId, tees, date, holes, startHole, players, sideGames };
  const arrangement = previewSetup(setup);
  const problem = setupProblem(arrangement);
  return {
    plan: { setup: { ...setup, tees: arrangement.tees }, arrangement },
    problems: problem ? [...problems, problem] : problems,
  };
}
