import type { Paths } from './paths';

export type AccountParams = {
  Settings: undefined;
  Privacy: undefined;
};

export const accountPaths: Paths<AccountParams> = {
  Settings: 'settings',
  Privacy: 'settings/privacy',
};
