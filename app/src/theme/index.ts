import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, darkElevation, lightColors, lightElevation, type AppColors } from './palette';

export { brand } from './palette';

export type AppTheme = MD3Theme & { colors: AppColors };

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  colors: { ...MD3LightTheme.colors, ...lightColors, elevation: lightElevation },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  colors: { ...MD3DarkTheme.colors, ...darkColors, elevation: darkElevation },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { chip: 10, card: 16, sheet: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TAP_TARGET = 44;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
