import { quoteText } from '../../formatting/quoteText';
import { GREEK_LETTERS_BY_NAME } from '../greekNames';
import { createRewriter, createSplitter, LETTERS, splitAtCommas } from '../patterns';
import { TextError } from '../textError';

const MODEL_CALL = /\b(?:tf|lti|TransferFunction|zpk|ZerosPolesGain|conv|poly) ?\(/;

const replaceAliases = createRewriter([
  [/\b(?:lti|TransferFunction)(?= ?\()/g, 'tf'],
  [/\bZerosPolesGain(?= ?\()/g, 'zpk'],
  [/\b(?:convolve|polymul)(?= ?\()/g, 'conv'],
  [/\barray\( ?(\[[^[\]]*\]) ?\)/g, '$1'],
  // A delay becomes the argument after the denominator and a sample time of 0.
  [/\btf\([\w.]+,(?= ?'\w+Delay')/g, '$& 1,'],
  [/'(?:Input|Output|IO)Delay' ?,|\b(?:Input|Output|IO)Delay ?=/gi, '0,'],
  [/\btf\('s'\)/g, 's'],
  [/(\bfeedback\([\w*]+, ?)\[(1)\]/g, '$1$2'],
]);

/** As in MATLAB, [a -b] has two elements and [a - b] has one. */
const splitElements = createSplitter(`,|(?<=[${LETTERS}\\d.)}]) +(?=[-+]?[${LETTERS}\\d.(])`);

/** A name in the position of a list: the denominator, the poles, or a numerator such as num. */
const LIST_NAME =
  /\b[A-Za-z]\w*(?= ?[,)])(?<=\b(?:tf|zpk|conv) ?\( ?(?:[a-z]{3}\w*|(?:\w+|\[[^\]]*\]) ?, ?\w+))/g;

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
    throw new TextError(`Can’t read the coefficients ${quoteText(list)}. Write [1, 2, 10].`);
  }
  // NumPy writes a whole number with a point.
  return `list(${elements.map((element) => element.replace(/\.0?$/, '')).join(',')})`;
}

/** Gives the calls that take lists MATLAB's names, and rewrites [1 2] as list(1,2). */
export function rewriteLists(source: string, declaredNames: ReadonlySet<string>): string {
  const text = replaceAliases(source);
  const name = text
    .match(LIST_NAME)
    ?.find((match) => !declaredNames.has(match) && !GREEK_LETTERS_BY_NAME.has(match));
  if (name) throw new TextError(`The text doesn’t assign the coefficients ${quoteText(name)}.`);
  return text.replace(/\[([^[\]]*)\]/g, separateElements);
}
