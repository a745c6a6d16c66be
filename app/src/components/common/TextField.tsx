import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from 'react-native-paper';
import { useInputStyle } from '@/styles/useInputStyle';
import { spacing, useAppTheme } from '@/theme';
import Field, { type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Leads the text, as the magnifier of a search field. */
  icon?: string;
  /** For a short figure in a narrow box. */
  centred?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  error,
  hint,
  hideLabel,
  style,
  icon,
  centred,
  ...input
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const box = useInputStyle(error);
  return (
    <Field label={label} error={error} hint={hint} hideLabel={hideLabel} style={style}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          style={[
            box,
            styles.input,
            { color: colors.onSurface },
            input.multiline && styles.multiline,
            !!icon && styles.afterIcon,
            centred && styles.centred,
          ]}
          {...input}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Under 16 px, Safari zooms the page when the field takes focus.
  input: { fontSize: 16, paddingVertical: spacing.md },
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
  centred: { paddingLeft: spacing.xs, paddingRight: spacing.xs, textAlign: 'center' },
  afterIcon: { paddingLeft: 42 },
  icon: { position: 'absolute', left: spacing.md, top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
});
