import { addDeletions } from './deletions';
import { renewSearch } from './search';
import { addSoftDeletes } from './softDeletes';

export const TO_VERSION_7 = [addSoftDeletes, addDeletions, renewSearch];
