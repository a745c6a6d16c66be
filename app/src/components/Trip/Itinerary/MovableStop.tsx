import type { ItineraryItem } from '@golf/core/schemas/tripItinerary';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useReorderableDrag } from 'react-native-reorderable-list';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';
import { ITEM_TYPES } from '@/utils/tripPlan';

interface MovableStopProps {
  item: ItineraryItem;
  /** Left out at the top of the day, as `onDown` is at the bottom. */
  onUp?: () => void;
  onDown?: () => void;
}

/** Several cards must stay in view to drag one past the others. */
const TEXT_SCALE = 1.3;

export default function MovableStop({ item, onUp, onDown }: MovableStopProps): ReactElement {
  const { colors } = useAppTheme();
  const drag = useReorderableDrag();
  return (
    <View style={styles.slot}>
      <Card style={styles.card}>
        {/* Keyboards and screen readers have the arrows. */}
        <Pressable aria-hidden tabIndex={-1} testID={`drag ${item.title}`} onPressIn={drag} style={styles.handle}>
          <Icon source="drag" size={26} color={colors.outline} />
        </Pressable>
        <View style={shared.grow}>
          <Text variant="titleMedium" maxFontSizeMultiplier={TEXT_SCALE} style={shared.bold}>
            {item.title}
          </Text>
          <Muted maxFontSizeMultiplier={TEXT_SCALE}>
            {item.time} · {ITEM_TYPES[item.type].label}
          </Muted>
        </View>
        <IconAction icon="arrow-up" label={`Move ${item.title} up`} disabled={!onUp} onPress={() => onUp?.()} />
        <IconAction icon="arrow-down" label={`Move ${item.title} down`} disabled={!onDown} onPress={() => onDown?.()} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list measures each cell to place a drop, so the space between cards lies inside it.
  slot: { paddingVertical: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs, paddingVertical: spacing.sm },
  handle: {
    width: TAP_TARGET,
    minHeight: TAP_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
