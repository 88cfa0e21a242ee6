import isEqual from 'lodash/isEqual';

import { buildRow } from './buildRow';
import type { Row } from '../../editor/nodes';
import { createOperator, createPower, createSymbol, isOperator } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { GREEK_LETTERS_BY_NAME } from '../greekNames';
import { createValueLexeme, joinLexemes, type Lexeme } from '../lexer/lexeme';
import { multiplyRows } from '../rows/buildProduct';
import { LAPLACE_VARIABLE } from '../rows/controlCalls';
import {
  addRows,
  bracketBase,
  bracketSum,
  checkRowLimits,
  createDigits,
  createStructure,
  isZero,
  ONE,
  stripBrackets,
} from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

type Lexemes = readonly Lexeme[];

/** A list, scaled by any factors: the first lexeme of each item, with [ for the list. */
const SCALED_LIST = /^-?(?:[^-+[]*\*)?\[(?:[*/][^-+[]*)?$/;

function isKeyword(lexeme: Lexeme | undefined, ...texts: string[]): boolean {
  return lexeme?.kind === 'punctuation' && texts.includes(lexeme.text);
}

/** Splits `lexemes` into single lexemes, bracket groups, and calls of tf, zpk, conv and poly. */
function splitItems(lexemes: Lexemes): Lexeme[][] {
  const items: Lexeme[][] = [];
  let depth = 0;
  lexemes.forEach((lexeme, index) => {
    if (depth === 0 && !isKeyword(lexemes[index - 1], 'tf', 'zpk', 'conv', 'poly')) items.push([]);
    items[items.length - 1].push(lexeme);
    if (isKeyword(lexeme, '(', '[')) depth += 1;
    if (isKeyword(lexeme, ')', ']')) depth -= 1;
  });
  return items;
}

/** Returns the arguments of a call, or the elements of a list. */
function listArguments(item: Lexemes): Lexemes[] {
  const content = item.slice(isKeyword(item[0], '[') ? 1 : 2, -1);
  const args: Lexeme[][] = content.length === 0 ? [] : [[]];
  for (const part of splitItems(content)) {
    if (isKeyword(part[0], ',')) args.push([]);
    else args[args.length - 1].push(...part);
  }
  if (args.some(({ length }) => length === 0)) throw createListError(item);
  return args;
}

function isListItem([first]: Lexemes): boolean {
  return isKeyword(first, '[', 'conv', 'poly');
}

export function isList(lexemes: Lexemes): boolean {
  return splitItems(lexemes).some(isListItem);
}

function createListError(lexemes: Lexemes): TextError {
  const quotedText = quoteText(joinLexemes(lexemes).trim());
  return new TextError(`Can’t read the coefficients ${quotedText}. Write tf([1 2],[1 3 2]).`);
}

/** Refuses a lone name of `spelling` that the text does not assign, since it stands for a list. */
function checkAssigned(lexemes: Lexemes, spelling: RegExp, { declaredNames }: TextScope): void {
  const text = joinLexemes(lexemes).trim();
  if (spelling.test(text) && !declaredNames.has(text) && !GREEK_LETTERS_BY_NAME.has(text)) {
    throw createListError(lexemes);
  }
}

/** Returns the minus sign that negates all of `row`, if there is one, and what follows it. */
function splitSign(row: Row): [sign: Row, magnitude: Row] {
  const magnitude = row.slice(1);
  const isNegated = isOperator(row[0], '−') && bracketSum(magnitude) === magnitude;
  return isNegated ? [[row[0]], magnitude] : [[], row];
}

function buildTerm(coefficient: Row, degree: number): Row {
  if (degree === 0) return coefficient;
  const [sign, magnitude] = splitSign(coefficient);
  const exponent = degree === 1 ? [] : [createPower(createDigits(String(degree)))];
  return [...sign, ...multiplyRows([magnitude, [...LAPLACE_VARIABLE, ...exponent]])];
}

/** Returns (s − r) for each root r in a list or a single value. */
function buildRootFactors(lexemes: Lexemes, scope: TextScope): Row[] {
  const isLiteral = isKeyword(lexemes[0], '[') && splitItems(lexemes).length === 1;
  return (isLiteral ? listArguments(lexemes) : [lexemes]).map((element) => {
    const [sign, magnitude] = splitSign(buildExpression(element, scope));
    const operator = createOperator(sign.length > 0 ? '+' : '−');
    return [
      ...LAPLACE_VARIABLE,
      ...(isZero(magnitude) ? [] : [operator, ...bracketSum(magnitude)]),
    ];
  });
}

function buildListItem(item: Lexemes, scope: TextScope): Row {
  const args = listArguments(item);
  if (isKeyword(item[0], 'conv') && args.length === 2) {
    return multiplyRows(args.map((list) => buildPolynomial(list, scope)));
  }
  if (isKeyword(item[0], 'poly') && args.length === 1) {
    return multiplyRows(buildRootFactors(args[0], scope));
  }
  if (!isKeyword(item[0], '[') || args.length === 0) throw createListError(item);
  return addRows(
    args.flatMap((element, index) => {
      const coefficient = stripBrackets(buildExpression(element, scope));
      return isZero(coefficient) ? [] : [buildTerm(coefficient, args.length - 1 - index)];
    }),
  );
}

/** Returns the polynomial whose coefficients are `lexemes`, in descending powers of s. */
function buildPolynomial(lexemes: Lexemes, scope: TextScope): Row {
  const items = splitItems(lexemes);
  const outline = items.map((item) => {
    if (isListItem(item)) return '[';
    return item[0].kind === 'punctuation' ? item[0].text : 'x';
  });
  if (outline.includes('[') && !SCALED_LIST.test(outline.join('').replace(/\^-/g, '^'))) {
    throw createListError(lexemes);
  }
  const scalarLexemes = items.flatMap((item) =>
    isListItem(item) ? createValueLexeme('[…]', bracketSum(buildListItem(item, scope))) : item,
  );
  return stripBrackets(buildExpression(scalarLexemes, scope));
}

/** Returns the numerator and the denominator of tf(num, den) or zpk(zeros, poles, gain). */
function buildQuotient(name: string, args: readonly Lexemes[], scope: TextScope): [Row, Row] {
  if (args.length === 1) return [buildExpression(args[0], scope), ONE];
  if (args.length !== (name === 'tf' ? 2 : 3)) {
    throw new TextError(
      `Can’t read the arguments of ${quoteText(name)}. Write tf([1 2],[1 3 2]) or zpk([-2],[-1 -3],5).`,
    );
  }
  const [upper, lower, gain] = args;
  checkAssigned(upper, /^[a-z]{3}\w*$/i, scope);
  checkAssigned(lower, /^[a-z]\w*$/i, scope);
  if (name === 'tf') return [buildPolynomial(upper, scope), buildPolynomial(lower, scope)];
  return [
    multiplyRows([buildExpression(gain, scope), ...buildRootFactors(upper, scope)]),
    multiplyRows(buildRootFactors(lower, scope)),
  ];
}

function buildModel(call: Lexemes, scope: TextScope): Row {
  const args = listArguments(call);
  const [, delay] = isKeyword(args.at(-2)?.[0], "'delay'") ? args.splice(-2) : [];
  const [numerator, denominator] = buildQuotient(call[0].text, args, scope);
  const factors = [
    isEqual(denominator, ONE) ? numerator : [createStructure('fraction', numerator, denominator)],
  ];
  if (delay) {
    const exponent = multiplyRows([buildExpression(delay, scope), LAPLACE_VARIABLE]);
    factors.push([createSymbol('e'), createPower([createOperator('−'), ...exponent])]);
  }
  return multiplyRows(factors);
}

/** Replaces each call of tf or zpk with one factor. A list elsewhere may have only one element. */
function expandModels(lexemes: Lexemes, scope: TextScope): Lexemes {
  const result: Lexeme[] = [];
  for (let index = 0; index < lexemes.length; index++) {
    if (!isKeyword(lexemes[index], 'tf', 'zpk', 'conv', 'poly', '[')) {
      result.push(lexemes[index]);
      continue;
    }
    const [item] = splitItems(lexemes.slice(index));
    const isScalar = isKeyword(item[0], '[') && listArguments(item).length === 1;
    if (isListItem(item) && !isScalar) throw createListError(item);
    const model = isScalar ? buildListItem(item, scope) : buildModel(item, scope);
    index += item.length - 1;
    const factor = isKeyword(lexemes[index + 1], '^') ? bracketBase(model) : bracketSum(model);
    result.push(createValueLexeme(`${item[0].text}(…)`, factor));
  }
  return result;
}

/** Builds the row of an expression, with its transfer functions written out. */
export function buildExpression(lexemes: Lexemes, scope: TextScope): Row {
  return checkRowLimits(buildRow(expandModels(lexemes, scope), scope));
}
