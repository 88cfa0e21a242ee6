import { fitResult } from './fitText';

const NARROW_WIDTH = 304;
const MAX_FONT_SIZE = 34;

it('gives a short result the full size', () => {
  expect(fitResult('14', NARROW_WIDTH, MAX_FONT_SIZE)).toEqual({ lines: ['14'], fontSize: 34 });
});

it('shrinks a 10-digit complex result to one line', () => {
  const text = '1.839230485 + 2.214359354j';
  expect(fitResult(text, NARROW_WIDTH, MAX_FONT_SIZE)).toEqual({ lines: [text], fontSize: 19 });
});

it('breaks a 15-digit complex result before its imaginary part', () => {
  const lines = ['−1.23456789012345e−300', '− 1.23456789012345e−300j'];
  expect(fitResult(lines.join(' '), NARROW_WIDTH, MAX_FONT_SIZE)).toEqual({ lines, fontSize: 17 });
});
