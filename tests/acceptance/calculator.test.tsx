import { expectExpression, expectResult } from '@/tests/support/expectDisplay';
import { pressKeys } from '@/tests/support/pressKeys';
import { pressButton, readStoredData, renderApp } from '@/tests/support/renderApp';

it('check 1: 2+3×4 and "=" show 14 and store one history entry', async () => {
  const services = await renderApp();
  await pressKeys('2 + 3 × 4 =');
  expectResult('14');
  expect(await readStoredData(services, 'history')).toMatchObject([{ resultText: '14' }]);
});

it('check 2: the square root of −9 shows 3j', async () => {
  await renderApp();
  await pressKeys('√ − 9');
  expectResult('3j');
});

it('check 11: 1+2, undone twice and redone once, reads 1+', async () => {
  await renderApp();
  await pressKeys('1 + 2');
  await pressButton('Undo');
  await pressButton('Undo');
  await pressButton('Redo');
  expectExpression('1 plus');
});
