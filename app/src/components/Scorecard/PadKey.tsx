import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, type ViewStyle } from 'react-native';
import { radius, TAP_TARGET, useAppTheme } from '@/theme';
import { keyTouch } from './keyTouch';

interface PadKeyProps {
  label: string;
  /** What a screen reader says, where the label is not enough. */
  name?: string;
  tone?: 'number' | 'main' | 'quiet';
  /** Sets the label as a word however short it is. */
  word?: boolean;
  disabled: boolean;
  onPress: () => void;
}

function PadKey({
  label,
  name,
  tone = 'number',
  word = label.length > 2,
  disabled,
  onPress,
}: PadKeyProps): ReactElement {
  const { colors } = useAppTheme();
  const [ground, ink] = {
    number: [colors.surface, colors.onSurface],
    main: [colors.primary, colors.onPrimary],
    quiet: [colors.primaryContainer, colors.onPrimaryContainer],
  }[tone];

  function press(): void {
    onPress();
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
  }

  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      disabled={disabled}
      onPress={press}
      {...(!disabled && keyTouch(press))}
      style={({ pressed }) => [
        styles.key,
        { backgroundColor: disabled ? colors.surfaceDisabled : ground, borderColor: colors.outlineVariant },
        pressed && { backgroundColor: colors.outlineVariant },
      ]}
    >
      <Text
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={[word ? styles.word : styles.number, { color: disabled ? colors.onSurfaceDisabled : ink }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export default memo(PadKey);

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: StyleSheet.hairlineWidth,
    // Two quick taps on one key are two scores, not a zoom.
    ...Platform.select({ web: { touchAction: 'manipulation', userSelect: 'none' } as ViewStyle }),
  },
  number: { fontSize: 22, fontWeight: '600' },
  word: { fontSize: 14, fontWeight: '600' },
});
