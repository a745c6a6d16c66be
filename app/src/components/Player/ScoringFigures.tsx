import type { Figures } from '@golf/core/schemas/statistics';
import type { ReactElement } from 'react';
import FigureGrid, { type Figure } from './FigureGrid';

interface ScoringFiguresProps {
  figures: Figures;
  /** Follows the scoring figures. */
  extra: Figure[];
}

export default function ScoringFigures({ figures, extra }: ScoringFiguresProps): ReactElement {
  return (
    <FigureGrid
      figures={[
        { label: 'Rounds', value: figures.rounds },
        { label: 'Average', value: figures.averageScore?.toFixed(1) },
        { label: 'Best', value: figures.bestScore },
        { label: 'Par 3s', value: figures.par3Average?.toFixed(1) },
        { label: 'Par 4s', value: figures.par4Average?.toFixed(1) },
        { label: 'Par 5s', value: figures.par5Average?.toFixed(1) },
        { label: 'Putts a round', value: figures.puttsPerRound?.toFixed(1) },
        ...extra,
      ]}
    />
  );
}
