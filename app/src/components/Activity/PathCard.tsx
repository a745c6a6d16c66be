import type { ActivityPath } from '@golf/core/schemas/activity';
import { geoMercator, geoPath } from 'd3-geo';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import Card from '@/components/common/Card';
import { useAppTheme } from '@/theme';

interface PathCardProps {
  path: ActivityPath;
}

const [WIDTH, HEIGHT, MARGIN] = [320, 220, 12];

/** The shape of the way travelled, north up, from a ring to a dot. */
export default function PathCard({ path }: PathCardProps): ReactElement | null {
  const { colors } = useAppTheme();
  const [first = [0, 0], last = [0, 0]] = [path.coordinates[0], path.coordinates.at(-1)];
  const project = geoMercator()
    .rotate([-first[0], 0])
    .fitExtent(
      [
        [MARGIN, MARGIN],
        [WIDTH - MARGIN, HEIGHT - MARGIN],
      ],
      path,
    );
  // A path that stays on one spot has no scale, and Android's path parser throws on the NaN that follows.
  if (!Number.isFinite(project.scale())) return null;
  const [start, end] = [project(first), project(last)];
  return (
    <Card>
      <Svg role="img" aria-label="The path travelled" width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={geoPath(project)(path) ?? ''}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        {start && (
          <Circle cx={start[0]} cy={start[1]} r={6} fill={colors.surface} stroke={colors.primary} strokeWidth={3} />
        )}
        {end && <Circle cx={end[0]} cy={end[1]} r={7} fill={colors.primary} />}
      </Svg>
    </Card>
  );
}
