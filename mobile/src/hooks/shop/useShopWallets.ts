import { shopWallets } from '#/db/shop/cash/wallets';
import { useRead } from '#/hooks/useRead';

/** Undefined while they load, and empty until the shop has a cash box. */
export const useShopWallets = () => useRead(shopWallets);
