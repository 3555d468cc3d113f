import { addCashBox } from './cashBox';
import { addCategoryLooks } from './categoryLooks';
import { addDeletions } from './deletions';
import { addItems } from './items';
import { addPasts } from './pasts';
import { addRepeats } from './repeats';
import { renewSearch } from './search';
import { completeShop } from './shop';
import { addSoftDeletes } from './softDeletes';
import { addWallets } from './wallets';

export const TO_VERSION_7 = [
  addSoftDeletes,
  addDeletions,
  addCategoryLooks,
  addPasts,
  renewSearch,
  completeShop,
  addWallets,
  addCashBox,
  addItems,
  addRepeats,
];
