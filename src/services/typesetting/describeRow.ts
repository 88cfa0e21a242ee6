import { formatRecalledValue } from './recalledValue';
import { findConstant } from '../constants/catalogue';
import {
  type EditorNode,
  isStructure,
  type Operator,
  type PostfixOperator,
  type Row,
  type SiPrefix,
  type Structure,
  type Token,
} from '../editor/nodes';
import { TEMPLATES } from '../editor/templates';
import { FUNCTION_TABLE } from '../expression/functionTable';

const EMPTY_SLOT_TEXT = 'blank';

const SPOKEN_SIGNS: Record<Operator | PostfixOperator | SiPrefix, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '∥': 'in parallel with',
  '∠': 'at angle',
  '!': 'factorial',
  '°': 'degrees',
  p: 'pico',
  n: 'nano',
  µ: 'micro',
  m: 'milli',
  k: 'kilo',
  M: 'mega',
  G: 'giga',
};

/** An edit keeps the identity of every node off the cursor's path. */
const descriptionCache = new WeakMap<EditorNode, string>();

function describeToken(token: Token): string {
  switch (token.type) {
    case 'digit':
      return token.value;
    case 'operator':
    case 'postfix':
    case 'prefix':
      return SPOKEN_SIGNS[token.value];
    case 'symbol':
      return token.subscript === undefined
        ? token.name
        : `${token.name} sub ${token.subscript || EMPTY_SLOT_TEXT}`;
    case 'exponentMarker':
      return 'times ten to the';
    case 'constant':
      return findConstant(token.id)?.name ?? 'unknown constant';
    case 'recalled':
      return `${token.label} (${formatRecalledValue(token.value)})`;
    case 'infinity':
      return 'infinity';
    case 'function':
      return `${FUNCTION_TABLE[token.name].spokenName} open bracket`;
    case 'openBracket':
      return token.hasProductDot ? 'times open bracket' : 'open bracket';
    case 'closeBracket':
      return 'close bracket';
  }
}

function describePower(exponent: string): string {
  if (exponent === '2') return 'squared';
  if (exponent === '3') return 'cubed';
  return `to the power ${exponent}, end power`;
}

/** Each structure announces its end, so that 1/(s+1) and 1/s+1 sound different. */
function describeStructure({ type, slots }: Structure): string {
  const texts = slots.map((slot) => describeNodes(slot) || EMPTY_SLOT_TEXT);
  switch (type) {
    case 'fraction':
      return `fraction ${texts[0]} over ${texts[1]}, end fraction`;
    case 'power':
      return describePower(texts[0]);
    case 'sqrt':
      return `square root of ${texts[0]}, end root`;
    case 'root':
      return `root ${texts[0]} of ${texts[1]}, end root`;
    case 'atan2':
      return `${FUNCTION_TABLE.atan2.spokenName} open bracket ${texts[0]} comma ${texts[1]} close bracket`;
    case 'logBase':
      return `log base ${texts[0]} open bracket ${texts[1]} close bracket`;
    default:
      return TEMPLATES[type].describeSlots(texts);
  }
}

function describeNode(node: EditorNode): string {
  if (!isStructure(node)) return describeToken(node);
  let description = descriptionCache.get(node);
  if (description === undefined) {
    description = describeStructure(node);
    descriptionCache.set(node, description);
  }
  return description;
}

function describeNodes(row: Row): string {
  let text = '';
  let isAfterDigit = false;
  for (let index = 0; index < row.length; index++) {
    const node = row[index];
    const isDigit = node.type === 'digit';
    if (index > 0 && !(isDigit && isAfterDigit)) text += ' ';
    text += isDigit ? node.value : describeNode(node);
    isAfterDigit = isDigit;
  }
  return text;
}

/** Returns what a screen reader says for `row`, such as "1 plus". */
export function describeRow(row: Row): string {
  return describeNodes(row) || 'Empty';
}
