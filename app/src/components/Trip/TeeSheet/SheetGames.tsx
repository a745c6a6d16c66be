import { rulesOf } from '@golf/core/games/registry';
import type { SheetGame } from '@golf/core/schemas/tripItinerary';
import { MAX_SHEET_GAMES } from '@golf/core/trips/limits';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import CheckRow from '@/components/common/CheckRow';
import IconAction from '@/components/common/IconAction';
import ListRow from '@/components/common/ListRow';
import GameSelector from '@/components/RoundSetup/GameSelector';
import GameTermsEditor from '@/components/RoundSetup/GameTermsEditor';

interface SheetGamesProps {
  games: SheetGame[];
  onChange: (games: SheetGame[]) => void;
}

/** The side games that every group of a round plays. */
export default function SheetGames({ games, onChange }: SheetGamesProps): ReactElement {
  return (
    <>
      {games.map((game, at) => {
        const { title, explanation } = rulesOf(game.type);
        const change = (terms: Partial<SheetGame>): void =>
          onChange(games.map((other) => (other === game ? { ...game, ...terms } : other)));
        return (
          <Card key={at}>
            <ListRow title={title} detail={explanation}>
              <IconAction
                icon="close"
                label={`Remove ${title}`}
                onPress={() => onChange(games.filter((other) => other !== game))}
              />
            </ListRow>
            {(game.type === 'match' || game.type === 'nassau') && (
              <CheckRow
                label="Singles"
                detail="A four plays two matches, not two against two"
                checked={game.singles ?? false}
                onChange={(singles) => change({ singles })}
              />
            )}
            <GameTermsEditor terms={game} onChange={change} />
          </Card>
        );
      })}
      <GameSelector disabled={games.length >= MAX_SHEET_GAMES} onAdd={(terms) => onChange([...games, terms])} />
    </>
  );
}
