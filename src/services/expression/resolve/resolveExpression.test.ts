import range from 'lodash/range';

import { evaluateValue } from '@/tests/support/evaluateValue';
import { parseText } from '@/tests/support/parseText';
import { resolveRow, resolveText } from '@/tests/support/resolveText';
import { typeKeys } from '@/tests/support/typeKeys';

import { resolveExpression } from './resolveExpression';

describe('the angle unit', () => {
  it.each(['sin(t)', 'arg(s)', '2∠t', '30°*t'])('matters in %s', (text) => {
    expect(resolveRow(parseText(text)).dependsOnAngleUnit).toBe(true);
  });

  it.each(['sinh(t)', 'sin(30°)*t', 's*2∠-30°', 'e^(j*t*30°)'])('does not matter in %s', (text) => {
    expect(resolveRow(parseText(text)).dependsOnAngleUnit).toBe(false);
  });
});

describe('formulas', () => {
  it('are substituted as one operand', () => {
    expect(resolveText('2*F', { formulas: { F: 'G+1', G: 'a-s' } })).toEqual(
      resolveText('2*((a-s)+1)'),
    );
  });

  it('decide the plot mode and the parameters', () => {
    const { mode, parameters } = resolveRow(parseText('F'), { formulas: { F: 'K/s' } });
    expect([mode, Object.keys(parameters)]).toEqual(['frequency', ['K']]);
  });

  it('see the variable of an enclosing template', () => {
    expect(
      evaluateValue('sum(F,n,1,3)+F', { formulas: { F: 'n^2' }, parameterValues: { n: 10 } }).re,
    ).toBe(114);
  });

  it.each([
    ['C ( s ) x²', '(s+1)^2'],
    ['C ( s + 2 )', '(s+1)*(s+2)'],
    ['K ( s )', 'K*s'],
  ])('make %s read as %s', (keys, text) => {
    expect(resolveRow(typeKeys(keys).row, { formulas: { C: 's+1' } }).tree).toEqual(
      resolveText(text),
    );
  });

  it.each([
    [{ F: 'F+1' }, 'F depends on itself'],
    [{ F: 'G', G: 'H', H: 'G' }, 'G depends on itself through H'],
    [{ F: 's*t' }, 'Mix of time and frequency variables'],
  ])('%j give a message at their letter', (formulas, message) => {
    expect(resolveRow(parseText('1+F'), { formulas }).error).toEqual({ message, path: [2] });
  });

  it.each([
    ['1 +', 'In F₁: Enter a value after +'],
    ['', 'Enter a formula for F₁'],
  ])('name their letter when they are unfinished: "%s"', (keys, expected) => {
    const variables = [{ kind: 'formula', symbolId: 'F_1', row: typeKeys(keys).row }];
    expect(resolveExpression(parseText('F_1'), variables, 'rad').error.message).toBe(expected);
  });

  it.each([
    ['double', (id) => `${id}+${id}`],
    ['deepen', (id) => id + '+1'.repeat(100)],
  ])('are refused when thirty of them each %s the previous one', (_title, createText) => {
    const formulas = Object.fromEntries(
      range(30).map((index) => [`F_${index + 1}`, createText(`F_${index}`)]),
    );
    expect(resolveRow(parseText('F_30'), { formulas }).error.message).toMatch(/too long/);
  });
});

it('reports a letter without a value', () => {
  expect(resolveExpression(parseText('2*R'), [], 'rad').error.message).toBe('R has no value');
});
