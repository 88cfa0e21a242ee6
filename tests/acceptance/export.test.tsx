import { drawExpression } from '@/src/services/typesetting/drawExpression';
import { pressButton } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';
import { typeKeys } from '@/tests/support/typeKeys';

it('check 12: Export, then PDF, shares a file with the expression and the plot', async () => {
  const keys = '1 a/b s + 1';
  const { fileExporter } = await renderApp();
  await pressKeys(keys);
  await pressButton('Plot');

  await pressButton('Export');
  await pressButton('PDF');

  const [{ uri, html }] = fileExporter.printedFiles;
  const [expressionPath] = drawExpression(typeKeys(keys).row, { fontSize: 24 }).shapes;
  expect(html).toContain(expressionPath.d);
  expect(html).toMatch(/<path id="magnitude-trace-1"[^>]* d="M[^"]+L/);
  expect(html).toMatch(/<path id="phase-trace-1"[^>]* d="M[^"]+L/);
  expect(fileExporter.sharedFiles).toEqual([{ uri, mimeType: 'application/pdf' }]);
});
