import { gameTitle } from '@golf/core/games/registry';
import { MAX_SIDE_GAMES } from '@golf/core/limits';
import type { TeeSet } from '@golf/core/schemas/course';
import { useState, type ReactElement } from 'react';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import type { RoundForm } from '@/hooks/useRoundForm';
import { newGame, type GameTerms } from '@/utils/gameSetup';
import GameSelector from './GameSelector';
import GameSetupCard from './GameSetupCard';

interface GamesSectionProps {
  form: RoundForm;
  onEditTee: (tee: TeeSet) => void;
}

export default function GamesSection({ form, onEditTee }: GamesSectionProps): ReactElement {
  const { sideGames, players } = form.values;
  const [openId, setOpenId] = useState<string | null>(null);
  const full = sideGames.length >= MAX_SIDE_GAMES;

  function add(terms: GameTerms): void {
    const game = newGame(terms, players);
    form.set({ sideGames: [...sideGames, game] });
    setOpenId(game.id);
  }

  return (
    <>
      <SectionTitle>Side games</SectionTitle>
      {sideGames.map((game) => (
        <GameSetupCard
          key={game.id}
          game={game}
          title={gameTitle(game, sideGames)}
          players={players}
          card={form.arrangement}
          open={game.id === openId}
          onToggle={() => setOpenId(game.id === openId ? null : game.id)}
          onChange={(changed) => form.set({ sideGames: sideGames.map((other) => (other === game ? changed : other)) })}
          onRemove={() => form.set({ sideGames: sideGames.filter((other) => other !== game) })}
          onEditTee={onEditTee}
        />
      ))}
      <GameSelector onAdd={add} disabled={full} />
      <Muted>{full ? `A round holds at most ${MAX_SIDE_GAMES} games.` : 'Games score themselves, for points.'}</Muted>
    </>
  );
}
