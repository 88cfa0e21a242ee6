import zipObject from 'lodash/zipObject';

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
import { LETTERS } from './patterns';
import { formatExactValue } from './recalledValues';
import { balanceBrackets, isOpeningBracket } from '../editor/brackets';
import { FORMULA_ARGUMENT_LENGTH, isFormulaCall } from '../editor/formulaCalls';
import {
  type EditorNode,
  type Formulas,
  isStructure,
  NO_FORMULAS,
  type Row,
  type Structure,
  type SymbolToken,
  type Token,
} from '../editor/nodes';
import { isNumberPart, isSuffix } from '../editor/operands';
import { listArgumentNames, TEMPLATES } from '../editor/templates';
import { isDegreeSign, isOperator } from '../editor/tokens';

/** A bracket group whose closing bracket has not been reached. */
interface OpenGroup {
  readonly openingText: string;
  readonly items: FragmentItem[];
}

function formatSymbol({ name, subscript }: SymbolToken): string {
  if (!subscript) {
    return name === 'π' ? 'pi' : name;
  }
  // Paste reads w_n as ωₙ.
  const needsBraces = !/^(?:.|\d+)$/.test(subscript) || name + subscript === 'wn';
  return needsBraces ? `${name}_{${subscript}}` : `${name}_${subscript}`;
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
      return `(${formatExactValue(token.value)})`;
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

function formatStructure({ type, slots }: Structure, formulas: Formulas): Fragment {
  const fragments = slots.map((slot) => formatRow(slot, formulas));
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

function formatRow(row: Row, formulas: Formulas): Fragment {
  const nodes = balanceBrackets(row);
  const groups: OpenGroup[] = [{ openingText: '', items: [] }];
  // Hermes limits nested calls through built-ins, so `forEach` could overflow on a deep row.
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const { openingText, items } = groups[groups.length - 1];
    const fragment = isStructure(node)
      ? formatStructure(node, formulas)
      : createAtom(formatToken(node));
    if (isFormulaCall(nodes, index, formulas)) {
      items.push(formatCall(fragment.text, formatRow([nodes[index + 2]], formulas)));
      index += FORMULA_ARGUMENT_LENGTH;
    } else if (isOpeningBracket(node)) {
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

/** Marks the parameters whose letters are also SI prefixes in `text`, so that Paste need not ask. */
function escapeParameters(text: string): string {
  const prefixes = text.match(/(?<=[\d.])[pnµmkMG]/g) ?? [];
  const parameter = `[${prefixes.join('').normalize('NFKC')}]`;
  return text.replace(
    new RegExp(`(?<![${LETTERS}\\d._{]|const\\()${parameter}(?![${LETTERS}_])`, 'g'),
    '$&_',
  );
}

/** Keeps the j of a recalled value, the only j after a digit, apart from a bound variable j. */
function escapeImaginaryUnit(text: string): string {
  return text.includes(',j,') ? text.replace(/(\d)j\)/g, '$1*sqrt(-1))') : text;
}

/** Writes the rows of one text in the plain syntax, so that each letter is spelled alike in all. */
export function formatExpressionTexts(rows: readonly Row[], formulas: Formulas): string[] {
  const text = rows.map((row) => formatRow(row, formulas).text).join('\n');
  return escapeParameters(escapeImaginaryUnit(text)).split('\n');
}

/** Writes `row` in the plain syntax, without its variables. */
export function formatExpressionText(row: Row, formulas = NO_FORMULAS): string {
  return formatExpressionTexts([row], formulas)[0];
}
