import { cellAfter, cellToResume, isSameCell, type CellPlace } from '@golf/core/rounds/nextCell';
import { mayWriteFor } from '@golf/core/rounds/roles';
import { MAX_STROKES } from '@golf/core/limits';
import type { Round } from '@golf/core/schemas/round';
import type { HoleScore } from '@golf/core/schemas/score';
import { isFilled } from '@golf/core/scoring/cells';
import { holeNumbers, parOn, teeOf } from '@golf/core/scoring/holes';
import { createStore, type StoreApi } from 'zustand';
import { writeScore, type CellValue } from '@/services/rounds/cardWrites';
import type { Engine } from '@/services/sync/engine';

export interface PadState {
  /** The chosen cell. The pad is closed where there is none. */
  cursor: CellPlace | null;
  keys: 'strokes' | 'tenPlus' | 'putts';
}

/** Every action reads the stores as they are at that moment, so taps that outrun the screen still land in turn. */
export interface Pad {
  store: StoreApi<PadState>;
  choose: (place: CellPlace) => void;
  resume: () => void;
  close: () => void;
  showKeys: (keys: PadState['keys']) => void;
  /** A number key: strokes, which move the pad on, or putts, which do not. */
  enter: (count: number) => void;
  pickUp: () => void;
  clear: () => void;
  stepUp: () => void;
  stepDown: () => void;
  togglePutts: () => void;
  move: (holes: number, seats: number) => void;
}

export function cellAt(round: Round, place: CellPlace): HoleScore | undefined {
  return round.scores.find((cell) => isSameCell(cell, place));
}

export function mayEdit(round: Round, place: CellPlace, userId: string): boolean {
  const player = round.players.find(({ id }) => id === place.roundPlayerId);
  return (
    player !== undefined &&
    round.status !== 'locked' &&
    holeNumbers(round).includes(place.hole) &&
    mayWriteFor(round, player, userId)
  );
}

export function createPad(engine: () => Engine, roundId: string, userId: string): Pad {
  const store = createStore<PadState>(() => ({ cursor: null, keys: 'strokes' }));
  const currentRound = (): Round | undefined => engine().device.store.getState().rounds[roundId];
  /** The empty cell that the pad left for a correction, and returns to after it. */
  let left: CellPlace | null = null;

  const isToFill = (round: Round, place: CellPlace): boolean =>
    !isFilled(cellAt(round, place)) && mayEdit(round, place, userId);

  function goTo(cursor: CellPlace | null): void {
    const round = currentRound();
    if (cursor && round && isToFill(round, cursor)) left = cursor;
    store.setState({ cursor, keys: 'strokes' });
  }

  /** Writes to the chosen cell, if the user may, and gives the cell written. */
  function write(valueFor: (round: Round, place: CellPlace) => CellValue): CellPlace | null {
    const round = currentRound();
    const { cursor } = store.getState();
    if (!round || !cursor || !mayEdit(round, cursor, userId)) return null;
    writeScore(engine(), round, cursor, valueFor(round, cursor));
    return cursor;
  }

  function writeAndMoveOn(value: CellValue): void {
    const written = write(() => value);
    const round = currentRound();
    if (!written || !round) return;
    goTo(left && isToFill(round, left) ? left : cellAfter(round, userId, written));
  }

  function writeAndStay(value: CellValue): void {
    if (write(() => value)) store.setState({ keys: 'strokes' });
  }

  /** An empty cell starts from par. */
  function step(by: 1 | -1): void {
    write((round, place) => {
      const strokes = cellAt(round, place)?.strokes;
      if (strokes) return { strokes: Math.min(MAX_STROKES, Math.max(1, strokes + by)) };
      return {
        strokes: parOn(teeOf(round, round.players.find(({ id }) => id === place.roundPlayerId) ?? round), place.hole),
      };
    });
  }

  return {
    store,
    choose: goTo,
    resume() {
      const round = currentRound();
      goTo(round ? cellToResume(round, userId) : null);
    },
    close: () => goTo(null),
    showKeys: (keys) => store.setState({ keys }),
    enter: (count) =>
      store.getState().keys === 'putts' ? writeAndStay({ putts: count }) : writeAndMoveOn({ strokes: count }),
    pickUp: () => writeAndMoveOn({ pickedUp: true }),
    clear: () => writeAndStay(store.getState().keys === 'putts' ? { putts: null } : { strokes: null, putts: null }),
    stepUp: () => step(1),
    stepDown: () => step(-1),
    togglePutts: () => store.setState(({ keys }) => ({ keys: keys === 'putts' ? 'strokes' : 'putts' })),
    move(holes, seats) {
      const round = currentRound();
      const { cursor } = store.getState();
      if (!round || !cursor) return;
      const player = round.players[round.players.findIndex(({ id }) => id === cursor.roundPlayerId) + seats];
      if (player && holeNumbers(round).includes(cursor.hole + holes))
        goTo({ roundPlayerId: player.id, hole: cursor.hole + holes });
    },
  };
}
