import { quoteText } from '../../formatting/quoteText';
import { applyReplacements, createSplitter, LETTERS, type Replacement } from '../patterns';
import { TextError } from '../textError';

const MODEL_CALL = /\b(?:tf|lti|TransferFunction|zpk|ZerosPolesGain) ?\(/;

const ALIASES: readonly Replacement[] = [
  [/\b(?:lti|TransferFunction)(?= ?\()/g, 'tf'],
  [/\bZerosPolesGain(?= ?\()/g, 'zpk'],
  [/\b(?:convolve|polymul)(?= ?\()/g, 'conv'],
  [/\barray\( ?(\[[^[\]]*\]) ?\)/g, '$1'],
  [/'(?:Input|Output|IO)Delay' ?,|\b(?:Input|Output|IO)Delay ?=/gi, "'delay',"],
  [/\btf\('s'\)/g, 's'],
];

const splitAtCommas = createSplitter(',');

/** As in MATLAB, [a -b] has two elements and [a - b] has one. */
const splitElements = createSplitter(`,|(?<=[${LETTERS}\\d.)}]) +(?=[-+]?[${LETTERS}\\d.(])`);

export function hasModelCall(text: string): boolean {
  return MODEL_CALL.test(text);
}

/** Tells whether the right-hand side `text` has the form of a list: [1 2], K*[1 2] or conv(a,b). */
export function isListText(text: string): boolean {
  return /^(?:[\w.]+\s*\*\s*)?(?:\[[^[\]]*\]$|(?:\w+\.)?(?:conv|poly|array)\w*\()/.test(text);
}

function separateElements(list: string, content: string): string {
  const elements = splitElements(content.trim());
  const commaCount = splitAtCommas(content).length - 1;
  if (commaCount > 0 && commaCount !== elements.length - 1) {
    throw new TextError(
      `Can’t read the coefficients ${quoteText(list)}. List them as in [1, 2, 10].`,
    );
  }
  // NumPy writes a whole number with a point.
  return `[${elements.map((element) => element.replace(/\.0?$/, '')).join(',')}]`;
}

/** Gives the calls that take lists MATLAB's names, and puts commas between each list's elements. */
export function rewriteLists(text: string): string {
  return applyReplacements(text, ALIASES).replace(/\[([^[\]]*)\]/g, separateElements);
}
