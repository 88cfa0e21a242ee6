import { z } from 'zod';

import type { StorageDefinition } from '../storage/storageDefinition';

export const UNLOCKED_STORAGE: StorageDefinition<boolean> = {
  key: 'unlocked',
  schema: z.boolean(),
  defaultValue: false,
};
