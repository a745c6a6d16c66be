import { formatToPar } from '@golf/core/scoring/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shared } from '@/styles/shared';
import { brand, lightTheme } from '@/theme';
import PosterText from './PosterText';
import { units } from './posterUnits';

export interface Standing {
  name: string;
  /** Null is unranked. Someone who played alone has no place at all. */
  rank?: number | null;
  toPar: number | null;
  detail?: string;
  /** The figure that stands before the score against par. */
  total?: string;
}

interface PosterRowProps extends Standing {
  children?: ReactNode;
}

const { colors } = lightTheme;

/** One player's place on a poster. */
export default function PosterRow({ name, rank, toPar, detail, total, children }: PosterRowProps): ReactElement {
  return (
    <View style={styles.player}>
      <View style={styles.line}>
        {rank !== undefined && (
          <View style={[styles.rank, rank === 1 && styles.leader]}>
            <PosterText size={10} bold>
              {rank ?? '–'}
            </PosterText>
          </View>
        )}
        <PosterText size={13} bold style={shared.grow}>
          {name}
        </PosterText>
        {detail ? (
          <PosterText size={10} color={colors.onSurfaceVariant}>
            {detail}
          </PosterText>
        ) : null}
        {total ? (
          <PosterText size={15} bold>
            {total}
          </PosterText>
        ) : null}
        <PosterText
          size={13}
          bold
          color={toPar !== null && toPar < 0 ? colors.underPar : brand.deepGreen}
          style={styles.toPar}
        >
          {toPar === null ? '–' : formatToPar(toPar)}
        </PosterText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    gap: units(3),
    paddingVertical: units(6),
    borderBottomWidth: units(0.67),
    borderColor: colors.outlineVariant,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: units(7) },
  rank: {
    width: units(18),
    height: units(18),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: units(9),
    backgroundColor: brand.paleGreen,
  },
  leader: { backgroundColor: brand.gold },
  toPar: { minWidth: units(28), textAlign: 'right' },
});
