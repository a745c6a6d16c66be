import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { RoundPlayer } from '@golf/core/schemas/round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '@/theme';
import { columnNames } from './columnNames';
import { grid, GRID_TEXT } from './gridStyles';

interface NamesRowProps {
  players: RoundPlayer[];
  columnWidth: number;
}

/** Each player's name, over their course handicap. */
function NamesRow({ players, columnWidth }: NamesRowProps): ReactElement {
  const { colors } = useAppTheme();
  const ink = { color: colors.onCardHeader };
  const textScale = Math.min(useWindowDimensions().fontScale, GRID_TEXT.maxFontSizeMultiplier);
  const labels = columnNames(
    players.map(({ name }) => name),
    columnWidth / textScale,
  );
  return (
    <View style={[grid.row, styles.row, { backgroundColor: colors.cardHeader }]}>
      <Text allowFontScaling={false} style={[grid.hole, styles.small, ink]}>
        Hole
      </Text>
      <Text allowFontScaling={false} style={[grid.par, styles.small, ink]}>
        Par
      </Text>
      {players.map(({ id, name, courseHandicap, withdrawn }, seat) => {
        const handicap = courseHandicap === null ? null : formatHandicap(courseHandicap, 'course');
        const under = withdrawn ? 'WD' : handicap;
        return (
          <View
            key={id}
            accessible
            role="group"
            aria-label={handicap ? `${name}, course handicap ${handicap}` : name}
            style={grid.column}
          >
            <Text {...GRID_TEXT} numberOfLines={1} style={[styles.name, ink]}>
              {labels[seat]}
            </Text>
            {under && (
              <Text {...GRID_TEXT} style={[styles.small, ink]}>
                {under}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

export default memo(NamesRow);

const styles = StyleSheet.create({
  row: { minHeight: 38, paddingVertical: 2 },
  name: { maxWidth: '100%', fontSize: 13, fontWeight: '700' },
  small: { fontSize: 11, fontWeight: '400' },
});
