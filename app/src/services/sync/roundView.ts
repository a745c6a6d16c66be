import { withHost } from '@golf/core/rounds/roles';
import type { Round } from '@golf/core/schemas/round';
import { withUnsentScores } from '@golf/core/sync/cells';
import { byChoice, choiceFrom } from '@golf/core/sync/wolfChoices';
import { entriesOf, roundIdOf, type Entry, type Write } from './writes';

function withWrite(round: Round, write: Write, userId: string): Round {
  switch (write.kind) {
    case 'round.change': {
      const { visibility, ...details } = write.body;
      if (!visibility) return { ...round, ...details };
      return { ...round, ...details, myVisibility: visibility, ...(round.hostId === userId && { visibility }) };
    }
    case 'round.setup':
      return { ...round, ...write.preview };
    case 'round.host':
      return { ...round, ...withHost(round, write.body.userId), status: 'in_progress' };
    case 'round.lock':
      return { ...round, status: 'locked', incomplete: write.body.incomplete ?? false };
    default:
      return round;
  }
}

/**
 * The server's round with this phone's unsent writes on top, so a refresh never erases a score.
 * While a lock is unsent, the round shows as locked with no `lockedAt`.
 */
export function roundView(
  roundId: string,
  server: Round | undefined,
  queue: Entry[],
  userId: string,
): Round | undefined {
  // Where the server has never taken the round, even its refused writes are all the card there is.
  const own = queue.filter(({ write, refusal }) => roundIdOf(write) === roundId && !(refusal && server));
  const base = server ?? entriesOf(own, 'round.create')[0]?.write.preview;
  if (!base || entriesOf(own, 'round.discard').length > 0) return undefined;
  if (own.length === 0) return base;
  if (base.status === 'locked') {
    return entriesOf(own, 'round.change').reduce((round, { write }) => withWrite(round, write, userId), base);
  }

  const cells = entriesOf(own, 'score').map(({ write }) => write.cell);
  const choices = entriesOf(own, 'wolf').map(({ write }) => choiceFrom(write.choice, write.wolfPlayerId));
  return {
    ...own.reduce((round, { write }) => withWrite(round, write, userId), base),
    scores: withUnsentScores(base.scores, cells, userId),
    wolfChoices: choices.length > 0 ? [...byChoice([...base.wolfChoices, ...choices]).values()] : base.wolfChoices,
  };
}
