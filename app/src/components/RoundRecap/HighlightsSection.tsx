import type { Round } from '@golf/core/schemas/round';
import { counted, listed, scoreName } from '@golf/core/scoring/format';
import { highlights } from '@golf/core/scoring/highlights';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';

interface HighlightsSectionProps {
  round: Round;
}

export default function HighlightsSection({ round }: HighlightsSectionProps): ReactElement | null {
  const { bestHole, birdies, biggestSkin } = highlights(round);
  if (!bestHole) return null;
  const { player, hole, strokes, par } = bestHole;
  return (
    <>
      <SectionTitle>Highlights</SectionTitle>
      <Card>
        <ListRow
          icon="star"
          title="Best hole"
          detail={`${scoreName(strokes, par)} by ${player.name}: ${strokes} on hole ${hole}, a par ${par}`}
        />
        {birdies.length > 0 && (
          <ListRow
            icon="bird"
            title="Birdies or better"
            detail={birdies
              .map((made) => `${shortName(made.player, round.players)} on ${listed(made.holes)}`)
              .join('\n')}
          />
        )}
        {biggestSkin && (
          <ListRow
            icon="trophy"
            title="Biggest skin"
            detail={`${biggestSkin.player.name} took ${counted(biggestSkin.skins, 'skin')} on hole ${biggestSkin.hole}, for ${counted(biggestSkin.points, 'point')}`}
          />
        )}
      </Card>
    </>
  );
}
