import dropRightWhile from 'lodash/dropRightWhile';

import type { Operator } from '../editor/nodes';

/** How tightly a fragment's text binds. Quotients and phasors rank as sums, to be bracketed. */
export const PRECEDENCE = { sum: 0, product: 1, power: 2, atom: 3 } as const;

export interface Fragment {
  readonly text: string;
  readonly precedence: number;
}

/** The factors and operators of one row or bracket group. */
export type FragmentItem = Fragment | Operator;

interface Segment {
  /** Null for the first segment. */
  readonly operator: Operator | null;
  readonly items: FragmentItem[];
}

export const OPERATOR_TEXTS: Readonly<Record<Operator, string>> = {
  '+': '+',
  '−': '-',
  '×': '*',
  '÷': '/',
  '∥': '||',
  '∠': '∠',
};

export function createAtom(text: string): Fragment {
  return { text, precedence: PRECEDENCE.atom };
}

export function isFragment(item: FragmentItem | undefined): item is Fragment {
  return typeof item === 'object';
}

/** Returns the text of `fragment`, in brackets if it binds less tightly than `minPrecedence`. */
export function formatOperand({ text, precedence }: Fragment, minPrecedence: number): string {
  return precedence >= minPrecedence ? text : `(${text})`;
}

/** Splits at each of `operators` that follows a factor; any other operator is a sign. */
function splitItems(items: readonly FragmentItem[], operators: readonly Operator[]): Segment[] {
  const segments: Segment[] = [{ operator: null, items: [] }];
  items.forEach((item, index) => {
    if (!isFragment(item) && operators.includes(item) && isFragment(items[index - 1])) {
      segments.push({ operator: item, items: [] });
    } else {
      segments[segments.length - 1].items.push(item);
    }
  });
  return segments;
}

function multiplyFragments(left: Fragment, right: Fragment): Fragment {
  const text = `${formatOperand(left, PRECEDENCE.product)}*${formatOperand(right, PRECEDENCE.power)}`;
  return { text, precedence: PRECEDENCE.product };
}

export function divideFragments(left: Fragment, right: Fragment): Fragment {
  const text = `${formatOperand(left, PRECEDENCE.product)}/${formatOperand(right, PRECEDENCE.power)}`;
  return { text, precedence: PRECEDENCE.sum };
}

function formatSigns(items: readonly FragmentItem[]): string {
  return items.map((item) => (isFragment(item) ? '' : OPERATOR_TEXTS[item])).join('');
}

/** Joins signs followed by juxtaposed factors. */
function joinFactors(items: readonly FragmentItem[]): Fragment {
  const signs = formatSigns(items);
  const factors = items.filter(isFragment);
  if (factors.length === 0) {
    return { text: signs, precedence: PRECEDENCE.sum };
  }
  const product = factors.reduce(multiplyFragments);
  return signs
    ? { text: signs + product.text, precedence: Math.min(product.precedence, PRECEDENCE.product) }
    : product;
}

/** Joins a run of factors with at most one ∠. The `unit` applies to all of the angle's factors. */
function joinPhasor(items: readonly FragmentItem[], unit = ''): Fragment {
  const signIndex = items.indexOf('∠');
  if (signIndex < 0) {
    return joinFactors(items);
  }
  const magnitude = formatOperand(joinFactors(items.slice(0, signIndex)), PRECEDENCE.power);
  const angleItems = items.slice(signIndex + 1);
  const angle = formatOperand(joinFactors(angleItems.filter(isFragment)), PRECEDENCE.atom);
  const text = `${magnitude}∠${formatSigns(angleItems)}${angle}${unit}`;
  return { text, precedence: PRECEDENCE.sum };
}

/** Replaces the phasor that ends `items` with one factor. Returns false if there is none. */
export function closePhasor(items: FragmentItem[], unit: '' | '°'): boolean {
  const beforeAngle = dropRightWhile(
    dropRightWhile(items, isFragment),
    (item) => item === '+' || item === '−',
  );
  if (beforeAngle.pop() !== '∠') {
    return false;
  }
  const startIndex = dropRightWhile(beforeAngle, isFragment).length;
  items.push(joinPhasor(items.splice(startIndex), unit));
  return true;
}

function joinProduct(items: readonly FragmentItem[]): Fragment {
  const [firstSegment, ...otherSegments] = splitItems(items, ['×', '÷']);
  return otherSegments.reduce((left, segment) => {
    const right = joinPhasor(segment.items);
    return segment.operator === '÷' ? divideFragments(left, right) : multiplyFragments(left, right);
  }, joinPhasor(firstSegment.items));
}

/** Writes every product with *, and adds the brackets that keep the order of operations. */
export function joinItems(items: readonly FragmentItem[]): Fragment {
  const segments = splitItems(items, ['+', '−', '∥']);
  if (segments.length === 1) {
    return joinProduct(items);
  }
  const texts = segments.map(
    (segment) =>
      (segment.operator ? OPERATOR_TEXTS[segment.operator] : '') + joinProduct(segment.items).text,
  );
  return { text: texts.join(''), precedence: PRECEDENCE.sum };
}
