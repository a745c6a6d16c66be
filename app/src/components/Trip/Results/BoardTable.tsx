import type { BoardRow } from '@golf/core/schemas/tripResults';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Card from '@/components/common/Card';
import { useCramped } from '@/hooks/useCramped';
import { useFirstPaintDone } from '@/hooks/useFirstPaintDone';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import BoardLine from './BoardLine';
import { columns } from './boardStyles';

interface BoardTableProps {
  label: string;
  rows: BoardRow[];
  myId: string | null;
  onPress: (playerId: string) => void;
}

const FIRST_ROWS = 8;
/** With less, the holes and the total go under the name, which would otherwise be cut short. */
const ROOM_FOR_COLUMNS = 350;
const HEADINGS = [
  ['Pos', columns.rank],
  ['Player', shared.grow],
  ['Holes', columns.holes],
  ['Total', columns.total],
  ['To par', columns.toPar],
] as const;
const NARROW_HEADINGS = [HEADINGS[0], HEADINGS[1], HEADINGS[4]];

export default function BoardTable({ label, rows, myId, onPress }: BoardTableProps): ReactElement {
  const { colors } = useAppTheme();
  const narrow = useCramped(ROOM_FOR_COLUMNS);
  const drawn = useFirstPaintDone() ? rows : rows.slice(0, FIRST_ROWS);
  return (
    <Card style={styles.table}>
      <View aria-hidden style={[columns.row, styles.headings, { backgroundColor: colors.cardHeader }]}>
        {(narrow ? NARROW_HEADINGS : HEADINGS).map(([heading, column]) => (
          <Text key={heading} allowFontScaling={false} style={[styles.heading, column, { color: colors.onCardHeader }]}>
            {heading}
          </Text>
        ))}
      </View>
      <View role="list" aria-label={label}>
        {drawn.map((row, position) => (
          <BoardLine
            key={row.id}
            {...row}
            position={position}
            narrow={narrow}
            isMe={row.id === myId}
            onPress={onPress}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  headings: { height: 34 },
  heading: { fontSize: 12, fontWeight: '700' },
});
