import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Field, { type FieldProps } from './Field';
import Muted from './Muted';
import { shared } from '@/styles/shared';
import { useInputStyle } from '@/styles/useInputStyle';
import { spacing, useAppTheme } from '@/theme';

interface SelectorFieldProps extends FieldProps {
  icon: string;
  value: string | undefined;
  detail?: string;
  placeholder: string;
  onPress: () => void;
}

/** Looks like an input, and opens a search. */
export default function SelectorField({
  icon,
  value,
  detail,
  placeholder,
  onPress,
  ...field
}: SelectorFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const box = useInputStyle(field.error);
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={({ pressed }) => [box, shared.row, styles.box, pressed && shared.pressed]}
      >
        <Icon source={icon} size={22} color={colors.primary} />
        <View style={shared.grow}>
          <Text variant="bodyLarge" style={!value && { color: colors.placeholder }}>
            {value ?? placeholder}
          </Text>
          {detail ? <Muted>{detail}</Muted> : null}
        </View>
        <Icon source="chevron-down" size={22} color={colors.onSurfaceVariant} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: spacing.sm } });
