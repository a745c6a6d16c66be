import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { radius, TAP_TARGET, useAppTheme } from '@/theme';
import CardButton from './CardButton';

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
    <CardButton
      name={name ?? label}
      disabled={disabled}
      onPress={press}
      pressedColor={colors.outlineVariant}
      style={[
        styles.key,
        { backgroundColor: disabled ? colors.surfaceDisabled : ground, borderColor: colors.outlineVariant },
      ]}
    >
      <Text
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={[word ? styles.word : styles.number, { color: disabled ? colors.onSurfaceDisabled : ink }]}
      >
        {label}
      </Text>
    </CardButton>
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
  },
  number: { fontSize: 22, fontWeight: '600' },
  word: { fontSize: 14, fontWeight: '600' },
});
