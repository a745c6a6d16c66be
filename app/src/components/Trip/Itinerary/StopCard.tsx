import type { ItineraryItem } from '@golf/core/schemas/tripItinerary';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import { useCramped } from '@/hooks/useCramped';
import { openDirections, pointOf } from '@/services/directions';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';
import { ITEM_TYPES } from '@/utils/tripPlan';

interface StopCardProps {
  item: Pick<ItineraryItem, 'type' | 'time' | 'title' | 'placeName' | 'lat' | 'lng'>;
  /** The line under the title, where that is not the place. */
  detail?: string;
  notes?: string | null;
  onPress?: () => void;
  children?: ReactNode;
}

const TIME_WIDTH = 48;

/** An item with its time beside it, or above it under large text. */
export default function StopCard({ item, detail, notes, onPress, children }: StopCardProps): ReactElement {
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const { type, time, title, placeName } = item;
  const { icon, label } = ITEM_TYPES[type];
  const point = pointOf(item);
  const golf = type === 'tee_time';
  const layout = cramped ? styles.stacked : styles.summary;
  const summary = (
    <>
      <View style={cramped ? [shared.row, styles.whenAbove] : styles.when}>
        <View style={[styles.badge, { backgroundColor: golf ? colors.chip : colors.primaryContainer }]}>
          <Icon source={icon} size={18} color={golf ? colors.onChip : colors.onPrimaryContainer} />
        </View>
        <Text style={[styles.time, shared.figures, { color: colors.onSurface }]}>{time}</Text>
      </View>
      <View style={!cramped && shared.grow}>
        <Text style={[styles.title, { color: colors.onSurface }]}>{title}</Text>
        <Text style={[styles.detail, { color: colors.onSurfaceVariant }]}>
          {detail ?? (placeName && !title.endsWith(placeName) ? placeName : label)}
        </Text>
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        {onPress ? (
          <Pressable role="button" onPress={onPress} style={({ pressed }) => [layout, pressed && shared.pressed]}>
            {summary}
          </Pressable>
        ) : (
          <View style={layout}>{summary}</View>
        )}
        {point && (
          <View style={cramped && styles.corner}>
            <IconAction
              icon="directions"
              label={`Directions to ${placeName || title}`}
              color={colors.secondary}
              onPress={() => openDirections(point)}
            />
          </View>
        )}
      </View>
      {notes ? (
        <Muted selectable style={!cramped && styles.notes}>
          {notes}
        </Muted>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { flex: 1 },
  corner: { position: 'absolute', top: 0, right: 0 },
  whenAbove: { minHeight: TAP_TARGET },
  notes: { paddingLeft: TIME_WIDTH + spacing.md },
  when: { minWidth: TIME_WIDTH, alignItems: 'center', gap: 2 },
  badge: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  time: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20 },
});
