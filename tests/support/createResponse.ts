import { createFrequencyResponse } from '@/src/services/analysis/frequencyResponse';

import { parseTextToTree } from './parseText';

/** Returns the frequency response of an expression in the plain text syntax. */
export function createResponse(text: string, options = {}) {
  return createFrequencyResponse(parseTextToTree(text), {
    angleUnit: 'rad',
    parameterValues: {},
    profile: 'plot',
    ...options,
  });
}
