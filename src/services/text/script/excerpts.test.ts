import { listExcerpts } from './excerpts';
import { formatExpressionText } from '../formatExpressionText';
import { parseExpressionText } from '../parseExpressionText';

const FACTORS = '(s+1)*(s+2)*(s+3)*(s+4)*(s+5)*(s+6)';

function listExcerptTexts(text: string) {
  const readings = parseExpressionText(text).readings.map(({ value }) => value);
  return listExcerpts(readings).map(
    ({ symbolId, row }) => (symbolId ? `${symbolId} = ` : '') + formatExpressionText(row),
  );
}

it.each([
  ['all of a short expression', '1+log(2)', ['1+log10(2)', '1+ln(2)']],
  ['the assignment that differs', 'a = 2; b = 1,500; a*b', ['b = 1500', 'b = 1.5']],
  ['the factor that differs in a wide fraction', `1/(${FACTORS}*(Ts+1))`, ['(T*s+1)', '(T_s+1)']],
  ['the term that differs in a wide sum', `${FACTORS}+2s2+1e-3`, ['2*s^2', '2*s_2']],
])('shows %s', (_title, text, expected) => {
  expect(listExcerptTexts(text)).toEqual(expected);
});
