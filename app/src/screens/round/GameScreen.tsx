import { gamePlayers, rulesOf } from '@golf/core/games/registry';
import { gameStrokes } from '@golf/core/games/gameStrokes';
import { gameStandings } from '@golf/core/games/standings';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import GameHoleCard from '@/components/RoundGame/GameHoleCard';
import GameResultCard from '@/components/RoundGame/GameResultCard';
import StrokesGiven from '@/components/RoundGame/StrokesGiven';
import { useRound } from '@/hooks/useRound';
import type { ScreenProps } from '@/navigation/types';
import { describeTerms, termsOf } from '@/utils/gameSetup';

export default function GameScreen({ route }: ScreenProps<'Game'>): ReactElement {
  const { roundId, sideGameId } = route.params;
  const query = useRound(roundId);
  const game = query.data?.sideGames.find(({ id }) => id === sideGameId);
  const standing = query.data && gameStandings(query.data).find((other) => other.sideGameId === sideGameId);
  return (
    <DetailLayout title={standing?.title ?? 'Side game'} subtitle={game && describeTerms(termsOf(game))} query={query}>
      {(round) => {
        if (!game || !standing)
          return <EmptyState icon="flag-off-outline" title="This game is no longer in the round" />;
        const entrants = gameStrokes(round, game, gamePlayers(game, round));
        return (
          <>
            <GameResultCard round={round} standing={standing} />
            <Muted>{rulesOf(game.type).explanation}</Muted>
            {game.config.useNet && (
              <Card>
                <StrokesGiven card={round} game={game} />
              </Card>
            )}
            <SectionTitle>Hole by hole</SectionTitle>
            {standing.holes.length === 0 && <Muted>No hole has been decided.</Muted>}
            {standing.holes.map((result) => (
              <GameHoleCard key={result.hole} round={round} entrants={entrants} result={result} />
            ))}
          </>
        );
      }}
    </DetailLayout>
  );
}
