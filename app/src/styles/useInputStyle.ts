import { spacing, useAppTheme } from '@/theme';

interface InputStyle {
  minHeight: number;
  paddingLeft: number;
  paddingRight: number;
  borderWidth: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
}

/** The box of every input, in terms that both React Native and a browser's own input read. */
export function useInputStyle(error: string | undefined): InputStyle {
  const { colors } = useAppTheme();
  return {
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: error ? colors.error : colors.outline,
    backgroundColor: colors.surface,
  };
}
