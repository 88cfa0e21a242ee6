import { parseText } from '@/tests/support/parseText';
import { createLongSum, createTestCalculationReport } from '@/tests/support/reportFixtures';

import { drawLegend } from './drawLegend';
import { REPORT_WIDTH } from './reportStyle';
import { drawExpression } from '../typesetting/drawExpression';

function drawLegendOfText(text: string, formulas: Record<string, string>) {
  return drawLegend(createTestCalculationReport(text, { formulas }).entries);
}

it('typesets each formula that the expression uses, directly or not', () => {
  const [glyph] = drawExpression(parseText('π'), { fontSize: 15 }).shapes;

  const { shapes } = drawLegendOfText('2*A', { A: 'B+1', B: 'π' });

  expect(shapes).toContainEqual({ ...glyph, transform: expect.anything() });
});

it('keeps long formulas within the width of the report', () => {
  const sum = createLongSum(40);

  const { width } = drawLegendOfText('A+B', { A: sum, B: `1/(${sum})` });

  expect(width).toBeLessThanOrEqual(REPORT_WIDTH);
});
