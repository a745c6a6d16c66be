import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams } from './types';

/** For what navigates from outside a screen, such as a notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** The previous screen, or Home where there is none. */
export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else navigationRef.dispatch(StackActions.replace('Tabs'));
}
