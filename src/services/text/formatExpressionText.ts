import zipObject from 'lodash/zipObject';

import { CAPITAL_EULER_NUMBER } from './capitalConstants';
import {
  closePhasor,
  createAtom,
  divideFragments,
  formatOperand,
  isFragment,
  joinItems,
  OPERATOR_TEXTS,
  PRECEDENCE,
  type Fragment,
  type FragmentItem,
} from './fragments';
import { LETTER_RANGES } from './lexeme';
import { balanceBrackets, isOpeningBracket } from '../editor/brackets';
import {
  type EditorNode,
  isStructure,
  type Row,
  type Structure,
  type SymbolToken,
  type Token,
} from '../editor/nodes';
import { isNumberPart, isSuffix } from '../editor/operands';
import { listArgumentNames, TEMPLATES } from '../editor/templates';
import { isDegreeSign, isOperator } from '../editor/tokens';
import type { DecimalValue } from '../math/decimal/decimalValue';

/** A bracket group whose closing bracket has not been reached. */
interface OpenGroup {
  readonly openingText: string;
  readonly items: FragmentItem[];
}

function formatRecalledValue({ re, im }: DecimalValue): string {
  if (im === '0') {
    return `(${re})`;
  }
  return re === '0' ? `(${im}j)` : `(${re}${im.startsWith('-') ? '' : '+'}${im}j)`;
}

function formatSymbol({ name, subscript }: SymbolToken): string {
  if (!subscript) {
    return name === 'π' ? 'pi' : name;
  }
  return /^(?:.|\d+)$/.test(subscript) ? `${name}_${subscript}` : `${name}_{${subscript}}`;
}

function formatToken(token: Token): string {
  switch (token.type) {
    case 'digit':
    case 'prefix':
    case 'postfix':
      return token.value;
    case 'operator':
      return OPERATOR_TEXTS[token.value];
    case 'exponentMarker':
      return 'e';
    case 'symbol':
      return formatSymbol(token);
    case 'constant':
      return `const(${token.id})`;
    case 'recalled':
      return formatRecalledValue(token.value);
    case 'infinity':
      return 'inf';
    case 'function':
      return `${token.name}(`;
    case 'openBracket':
      return '(';
    case 'closeBracket':
      return ')';
  }
}

function formatCall(name: string, ...args: Fragment[]): Fragment {
  return createAtom(`${name}(${args.map(({ text }) => text).join(',')})`);
}

function formatStructure({ type, slots }: Structure): Fragment {
  const fragments = slots.map(formatRow);
  switch (type) {
    case 'fraction':
      return fragments.reduce(divideFragments);
    case 'power':
      return createAtom(`^${formatOperand(fragments[0], PRECEDENCE.atom)}`);
    case 'sqrt':
    case 'atan2':
      return formatCall(type, ...fragments);
    case 'root': {
      const [degree, radicand] = fragments;
      return formatCall('root', radicand, degree);
    }
    case 'logBase': {
      const [base, argument] = fragments;
      return formatCall('log', argument, base);
    }
    default: {
      const fragmentsByName = zipObject(TEMPLATES[type].slotNames, fragments);
      return formatCall(type, ...listArgumentNames(type).map((name) => fragmentsByName[name]));
    }
  }
}

/** Replaces the last factor of `items`, if any, with that factor followed by `text`. */
function extendLastFactor(items: FragmentItem[], text: string, precedence: number): void {
  const lastItem = items.at(-1);
  if (isFragment(lastItem)) {
    items[items.length - 1] = { text: formatOperand(lastItem, PRECEDENCE.atom) + text, precedence };
  } else {
    items.push({ text, precedence });
  }
}

/** As in `parseRow`, a ° or a further ∠ ends the angle of a phasor. */
function appendItem(items: FragmentItem[], node: EditorNode, fragment: Fragment): void {
  if (isDegreeSign(node) && closePhasor(items, '°')) {
    return;
  }
  if (isOperator(node, '∠')) {
    closePhasor(items, '');
  }
  if (isSuffix(node)) {
    extendLastFactor(items, fragment.text, PRECEDENCE.power);
  } else {
    items.push(node.type === 'operator' ? node.value : fragment);
  }
}

function formatRow(row: Row): Fragment {
  const nodes = balanceBrackets(row);
  const groups: OpenGroup[] = [{ openingText: '', items: [] }];
  // Hermes limits nested calls through built-ins, so `forEach` could overflow on a deep row.
  for (const [index, node] of nodes.entries()) {
    const { openingText, items } = groups[groups.length - 1];
    const fragment = isStructure(node) ? formatStructure(node) : createAtom(formatToken(node));
    if (isOpeningBracket(node)) {
      groups.push({ openingText: fragment.text, items: [] });
    } else if (node.type === 'closeBracket') {
      groups.pop();
      groups[groups.length - 1].items.push(createAtom(`${openingText}${joinItems(items).text})`));
    } else if (isNumberPart(nodes, index) && isNumberPart(nodes, index - 1)) {
      extendLastFactor(items, fragment.text, PRECEDENCE.atom);
    } else {
      appendItem(items, node, fragment);
    }
  }
  return joinItems(groups[0].items);
}

/** Marks the parameters that Paste would take for j, e, ω or an SI prefix. */
function escapeParameters(text: string): string {
  const prefixLetters = (text.match(/[\d.][pnµmkMG]/g) ?? []).map((match) =>
    match[1].normalize('NFKC'),
  );
  const letters = ['i', ...(/[jI]/.test(text) ? ['w'] : []), ...prefixLetters].join('');
  const parameter = new RegExp(
    `(?<![${LETTER_RANGES}\\d._{]|const\\()[${letters}](?![${LETTER_RANGES}_])`,
    'g',
  );
  return text
    .replace(parameter, '$&_')
    .replace(/\bw_n\b/g, 'w_{n}')
    .replace(CAPITAL_EULER_NUMBER, 'E_');
}

/** Keeps the j of a recalled value, the only j after a digit, apart from a bound variable j. */
function escapeImaginaryUnit(text: string): string {
  return text.includes(',j,') ? text.replace(/(\d)j\)/g, '$1*sqrt(-1))') : text;
}

/** Writes `row` in the plain syntax. Pasting the text gives the same value, to the last bit. */
export function formatExpressionText(row: Row): string {
  return escapeParameters(escapeImaginaryUnit(formatRow(row).text));
}
