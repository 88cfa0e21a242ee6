import { createFrequencyResponse } from '@/src/services/analysis/frequencyResponse';

import { resolveText } from './resolveText';

/** Returns the frequency response of an expression in the plain text syntax. */
export function createResponse(text: string, options = {}) {
  return createFrequencyResponse(resolveText(text, options), {
    parameterValues: {},
    profile: 'plot',
    ...options,
  });
}
