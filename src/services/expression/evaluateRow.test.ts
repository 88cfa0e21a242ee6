import fc from 'fast-check';

import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createInput } from '@/tests/support/resolveText';
import { typeKeys } from '@/tests/support/typeKeys';

import { evaluateRow } from './evaluateRow';
import { KEY_IDS } from '../editor/keys';
import { UNDEFINED } from '../math/complex';

it.each([
  ['sin(t)', 'time'],
  ['1/(s+1)', 'frequency'],
  ['f*ω', 'frequency'],
  ['integral(t,t,0,s)', 'frequency'],
])('selects for %s the %s plot', (text, mode) => {
  expect(evaluateText(text)).toMatchObject({ status: 'plot', mode });
});

it.each(['integral(sin(t)^2,t,0,1)', 't_0+ω_n'])('selects no plot for %s', (text) => {
  expect(evaluateText(text).status).toBe('value');
});

it('points at the variable that mixes time and frequency', () => {
  expect(evaluateText('t+s').error).toEqual({
    message: 'Mix of time and frequency variables',
    path: [2],
  });
});

it.each(['1/0-1/0', 'sin(1/0)', 'abs(0/0)', 'log(1,1)'])('evaluates %s to undefined', (text) => {
  expect(evaluateValue(text)).toEqual(UNDEFINED);
});

it('throws for no key sequence', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...KEY_IDS)), (keyIds) => {
      const input = createInput(typeKeys(keyIds.join(' ')).row, { angleUnit: 'deg' });
      expect(() => evaluateRow(input, 'live')).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
