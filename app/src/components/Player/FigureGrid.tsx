import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Muted from '@/components/common/Muted';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';

export interface Figure {
  label: string;
  /** Missing where no round gives one yet. */
  value: string | number | null | undefined;
}

interface FigureGridProps {
  figures: Figure[];
}

export function describeFigure({ label, value }: Figure): string {
  return `${label}: ${value ?? 'none yet'}`;
}

/** Large numbers over their labels, three to a row, or two under large text. */
export default function FigureGrid({ figures }: FigureGridProps): ReactElement {
  const width = useCramped() ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
          style={[styles.figure, { width }]}
        >
          <Text variant="titleLarge" style={[shared.bold, shared.figures]}>
            {figure.value ?? '–'}
          </Text>
          <Muted>{figure.label}</Muted>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { paddingRight: spacing.xs },
});
