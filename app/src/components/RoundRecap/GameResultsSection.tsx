import { settle, totalPoints } from '@golf/core/games/settlement';
import { gameStandings } from '@golf/core/games/standings';
import type { Round } from '@golf/core/schemas/round';
import { counted, listed } from '@golf/core/scoring/format';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import GameResultCard from '@/components/RoundGame/GameResultCard';
import { shared } from '@/styles/shared';

interface GameResultsSectionProps {
  round: Round;
  onOpen: (sideGameId: string) => void;
}

export default function GameResultsSection({ round, onOpen }: GameResultsSectionProps): ReactElement | null {
  const standings = gameStandings(round);
  if (standings.length === 0) return null;
  const totals = totalPoints(standings);
  const payments = settle(totals);
  const even = round.players.filter(({ id }) => totals[id] === 0).map(({ name }) => name);
  const nameOf = (playerId: string): string | undefined => round.players.find(({ id }) => id === playerId)?.name;
  return (
    <>
      <SectionTitle>Who pays whom</SectionTitle>
      <Card>
        {payments.length === 0 && <Muted>Nobody owes anything.</Muted>}
        {payments.map(({ from, to, points }) => (
          <ListRow key={from + to} title={`${nameOf(from)} pays ${nameOf(to)}`}>
            <Text variant="bodyLarge" style={shared.bold}>
              {counted(points, 'point')}
            </Text>
          </ListRow>
        ))}
        {payments.length > 0 && even.length > 0 && <Muted>{listed(even)} broke even.</Muted>}
      </Card>
      <SectionTitle>Side games</SectionTitle>
      {standings.map((standing) => (
        <GameResultCard
          key={standing.sideGameId}
          round={round}
          standing={standing}
          onPress={() => onOpen(standing.sideGameId)}
        />
      ))}
    </>
  );
}
