import { useTheme, type MD3Theme } from 'react-native-paper';
import { brand, darkColors, darkElevation, lightColors, lightElevation, type AppColors } from './palette';

export { brand };

type AppTheme = MD3Theme & { colors: AppColors };

// Paper fills in the rest. Importing its own themes would bring all of its components into the bundle.
type Scheme = Pick<AppTheme, 'dark' | 'colors'>;
const shades = { shadow: brand.black, scrim: brand.black };

export const lightTheme: Scheme = { dark: false, colors: { ...shades, ...lightColors, elevation: lightElevation } };
export const darkTheme: Scheme = { dark: true, colors: { ...shades, ...darkColors, elevation: darkElevation } };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { chip: 10, card: 16, sheet: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TAP_TARGET = 44;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
