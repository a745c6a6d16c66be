import type { ItineraryItem } from '@golf/core/schemas/tripItinerary';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import { openDirections, pointOf } from '@/services/directions';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { ITEM_TYPES } from '@/utils/tripPlan';

interface StopCardProps {
  item: Pick<ItineraryItem, 'type' | 'time' | 'title' | 'placeName' | 'lat' | 'lng'>;
  /** The line under the title, where that is not the place. */
  detail?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export default function StopCard({ item, detail, onPress, children }: StopCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { type, time, title, placeName } = item;
  const { icon, label } = ITEM_TYPES[type];
  const point = pointOf(item);
  const golf = type === 'tee_time';
  const summary = (
    <>
      <View style={styles.when}>
        <View style={[styles.badge, { backgroundColor: golf ? colors.chip : colors.primaryContainer }]}>
          <Icon source={icon} size={18} color={golf ? colors.onChip : colors.onPrimaryContainer} />
        </View>
        <Text style={[styles.time, shared.figures, { color: colors.onSurface }]}>{time}</Text>
      </View>
      <View style={shared.grow}>
        <Text style={[styles.title, { color: colors.onSurface }]}>{title}</Text>
        <Text style={[styles.detail, { color: colors.onSurfaceVariant }]}>
          {detail ?? (placeName && placeName !== title ? placeName : label)}
        </Text>
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        {onPress ? (
          <Pressable
            role="button"
            onPress={onPress}
            style={({ pressed }) => [styles.summary, pressed && shared.pressed]}
          >
            {summary}
          </Pressable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {point && (
          <IconAction
            icon="directions"
            label={`Directions to ${placeName || title}`}
            color={colors.secondary}
            onPress={() => openDirections(point)}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  when: { minWidth: 48, alignItems: 'center', gap: 2 },
  badge: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  time: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20 },
});
