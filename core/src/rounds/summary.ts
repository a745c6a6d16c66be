import type { Round, RoundSummary } from '../schemas/round';
import { holeNumbers } from '../scoring/holes';
import { playerResult } from '../scoring/playerResult';

export function summaryOf(round: Round): RoundSummary {
  const { id, hostId, courseId, courseName, date, tripId, status, visibility } = round;
  const players = round.players.map((player) => {
    const { gross, toPar, holesPlayed, pickedUp } = playerResult(round, player);
    return { id: player.id, userId: player.userId, name: player.name, gross, toPar, holesPlayed, pickedUp };
  });
  const holeCount = holeNumbers(round).length;
  return { id, hostId, courseId, courseName, date, tripId, status, visibility, holeCount, coverUrl: null, players };
}
