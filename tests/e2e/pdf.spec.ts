import { expect, test } from '@playwright/test';

import { selectPageSize } from '@/src/services/export/exportFile';
import { createReportHtml } from '@/src/services/export/reportHtml';
import {
  createLongSum,
  createTestCalculationReport,
  createTestPlotReport,
} from '@/tests/support/reportFixtures';

const LONG_FRACTION = `(${createLongSum(60)})/(s+${createLongSum(60)})`;

const REPORT_FACTORIES = {
  'a calculation': () => createTestCalculationReport('sqrt(-9)'),
  'four long overlaid expressions': () => createTestPlotReport(Array(4).fill(LONG_FRACTION)),
};

const LOCALES_BY_PAPER = { A4: 'en-GB', Letter: 'en-US' };

for (const [name, createReport] of Object.entries(REPORT_FACTORIES)) {
  for (const [format, locale] of Object.entries(LOCALES_BY_PAPER)) {
    test(`prints ${name} on one ${format} page`, async ({ page }) => {
      await page.setContent(createReportHtml(createReport(), new Date(), selectPageSize(locale)));

      const pdf = await page.pdf({ format });

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  }
}
