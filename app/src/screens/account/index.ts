import type { AccountParams } from '@/navigation/routes/account';
import type { Screens } from '@/navigation/types';
import PrivacyScreen from './PrivacyScreen';
import SettingsScreen from './SettingsScreen';

export const accountScreens: Screens<keyof AccountParams> = { Privacy: PrivacyScreen, Settings: SettingsScreen };
