import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import { PIN_SIZE, type Cluster } from '@/utils/mapLayout';

interface PinMarkerProps {
  /** More than one where they would cover each other. */
  pins: Cluster['pins'];
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function captionOf(pins: Cluster['pins']): string | null {
  const [{ number }] = pins;
  if (number === undefined) return pins.length > 1 ? String(pins.length) : null;
  return pins.length > 1 ? `${number}+` : String(number);
}

export default function PinMarker({ pins, onPress, style }: PinMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const caption = captionOf(pins);
  return (
    <Pressable
      role="button"
      aria-label={pins.length > 1 ? `Pin: ${pins[0].title} and ${pins.length - 1} more` : `Pin: ${pins[0].title}`}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && shared.pressed, style]}
    >
      <View style={[styles.pin, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}>
        {caption ? (
          <Text maxFontSizeMultiplier={1.2} style={[shared.bold, { color: colors.onPrimary }]}>
            {caption}
          </Text>
        ) : (
          <Icon source="golf" size={18} color={colors.onPrimary} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  pin: { minWidth: 32, height: 32, borderRadius: 16, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
