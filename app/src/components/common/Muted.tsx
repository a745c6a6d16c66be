import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '@/theme';

/** Secondary text: a date under a title, or a hint under a control. */
export default function Muted({ style, children, ...props }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props}>
      {children}
    </Text>
  );
}
