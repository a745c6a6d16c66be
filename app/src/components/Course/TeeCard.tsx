import { toMetres } from '@golf/core/courses/cardFigures';
import type { TeeSet } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import ListRow from '@/components/common/ListRow';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { describeTee } from '@/utils/courseText';

interface TeeCardProps {
  tee: TeeSet;
  onEdit: () => void;
}

/** A tee laid out as on the printed card, a nine at a time. */
export default function TeeCard({ tee, onEdit }: TeeCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { units } = useMe();
  const rows: [string, number[] | null | undefined][] = [
    ['Hole', tee.pars.map((_, at) => at + 1)],
    ['Par', tee.pars],
    ['SI', tee.strokeIndex],
    [units, units === 'm' ? tee.yardages?.map(toMetres) : tee.yardages],
  ];
  return (
    <Card>
      <ListRow title={tee.name} detail={describeTee(tee, units)}>
        <IconAction icon="pencil-outline" label={`Edit the ${tee.name} tee`} onPress={onEdit} />
      </ListRow>
      {(tee.pars.length > 9 ? [0, 9] : [0]).map((first) => (
        <View key={first}>
          {rows.map(
            ([title, figures], row) =>
              figures && (
                <View
                  key={title}
                  accessible
                  style={[styles.row, row === 0 && { backgroundColor: colors.surfaceVariant }]}
                >
                  {[title, ...figures.slice(first, first + 9)].map((figure, column) => (
                    <Text
                      key={column}
                      maxFontSizeMultiplier={1.1}
                      style={[
                        styles.cell,
                        shared.figures,
                        column === 0 && styles.title,
                        row === 0 && shared.bold,
                        { color: colors.onSurface },
                      ]}
                    >
                      {figure}
                    </Text>
                  ))}
                </View>
              ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm, paddingVertical: 3, borderRadius: 6 },
  cell: { flex: 1, fontSize: 12, textAlign: 'center' },
  title: { flex: 1.4 },
});
