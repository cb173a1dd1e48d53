import type {Entitlements} from '@services/types';

/** The stores sell the app as a paid download, so every installation is already purchased. */
export const entitlements: Entitlements = {
  isUnlocked: async () => true,
  purchase: async () => 'purchased',
  restore: async () => 'restored',
};
