import { addDeletions } from './deletions';
import { renewSearch } from './search';
import { completeShop } from './shop';
import { addSoftDeletes } from './softDeletes';

export const TO_VERSION_7 = [addSoftDeletes, addDeletions, renewSearch, completeShop];
