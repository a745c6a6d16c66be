import { useTheme } from 'react-native-paper';
import { brand, darkColors, lightColors, type AppColors } from './palette';

export { brand };

// Only Paper's text and icons are used, and of its colours they read none but `onSurface`.
interface AppTheme {
  dark: boolean;
  colors: AppColors;
}

export const lightTheme: AppTheme = { dark: false, colors: lightColors };
export const darkTheme: AppTheme = { dark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { chip: 10, card: 16, sheet: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TAP_TARGET = 44;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
