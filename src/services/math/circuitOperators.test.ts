import { EVALUATORS } from '@/tests/support/evaluateInDoubles';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

describe.each(EVALUATORS)('in %s', (_numberType, evaluateValue) => {
  describe('a∥b', () => {
    it.each([
      ['two resistors', '3k||6k', 2000],
      ['a short circuit', '5||0', 0],
      ['an open circuit', '5||(1/0)', 5],
      ['a resonant tank', 'j||-j', Infinity],
      ['a product that overflows', '1e200||1e200', 5e199],
      ['a product that underflows', '1e-200||1e-200', 5e-201],
    ])('handles %s', (_title, text, expected) => {
      expect(evaluateValue(text)).toEqual({ re: expected, im: 0 });
    });
  });

  describe('r∠θ', () => {
    it.each([
      ['2∠60', 'deg'],
      ['2∠(pi/3)', 'rad'],
    ])('reads the angle of %s in %s', (text, angleUnit) => {
      expectCloseTo(
        evaluateValue(text, { angleUnit }),
        { re: 1, im: Math.sqrt(3) },
        { relative: 1e-15 },
      );
    });

    it('accepts a negative magnitude', () => {
      expect(evaluateValue('(-2)∠90°')).toEqual({ re: 0, im: -2 });
    });
  });
});
