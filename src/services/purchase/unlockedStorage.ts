import * as v from 'valibot';

import type { StorageDefinition } from '../storage/storageDefinition';

export const UNLOCKED_STORAGE: StorageDefinition<boolean> = {
  key: 'unlocked',
  schema: v.boolean(),
  defaultValue: false,
};
