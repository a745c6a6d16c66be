import type { Trip } from '@golf/core/schemas/trip';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import { useBottomClearance } from '@/components/common/ScreenLayout';
import { orderDay } from '@/services/api/tripChanges';
import { showError } from '@/services/toast';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { stopsOf, stopTitle, type Stop } from '@/utils/tripPlan';
import MovableStop from './MovableStop';

interface DayOrderListProps {
  trip: Trip;
  day: string;
}

/** A day's items, to drag or move a step at a time. Each move shows at once and saves itself. */
export default function DayOrderList({ trip, day }: DayOrderListProps): ReactElement {
  const paddingBottom = useBottomClearance();
  const saved = useMemo(() => stopsOf(trip.items.filter((item) => item.day === day)), [trip.items, day]);
  const order = useMutation({
    mutationFn: (stops: Stop[]) =>
      orderDay(
        trip.id,
        day,
        stops.flat().map(({ id }) => id),
      ),
    // Quick moves reach the server in the order they were made.
    scope: { id: `order ${trip.id} ${day}` },
    onError: showError,
  });
  const stops = order.isPending && order.variables.length > 0 ? order.variables : saved;
  const inTimeOrder = stops.every(([{ time }], at) => time >= (stops[at - 1]?.[0].time ?? ''));
  const move = (from: number, to: number): void => order.mutate(reorderItems(stops, from, to));

  return (
    <GestureHandlerRootView style={shared.fill}>
      <ReorderableList
        data={stops}
        keyExtractor={([{ id }]) => id}
        onReorder={({ from, to }) => move(from, to)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <Muted style={styles.hint}>Drag an item by its handle, or use the arrows. Times stay as they are.</Muted>
        }
        ListFooterComponent={
          inTimeOrder ? null : (
            <PillButton
              label="Put back in time order"
              icon="sort-clock-ascending-outline"
              tone="plain"
              onPress={() => order.mutate([])}
            />
          )
        }
        renderItem={({ item: [item], index }) => (
          <MovableStop
            item={{ ...item, title: stopTitle(trip, item) }}
            onUp={index > 0 ? () => move(index, index - 1) : undefined}
            onDown={index < stops.length - 1 ? () => move(index, index + 1) : undefined}
          />
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  hint: { marginVertical: spacing.sm },
});
