import type { Services } from '@/src/services/services';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
