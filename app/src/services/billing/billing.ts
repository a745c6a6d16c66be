export type Entitlement = 'full';

/** What a store's billing library would stand behind. Each call gives what the user holds afterwards. */
export interface Billing {
  getEntitlements(): Promise<Entitlement[]>;
  purchase(productId: string): Promise<Entitlement[]>;
  restore(): Promise<Entitlement[]>;
}

const everything = async (): Promise<Entitlement[]> => ['full'];

/** Nothing is sold: everyone holds the whole app. */
export const billing: Billing = { getEntitlements: everything, purchase: everything, restore: everything };
