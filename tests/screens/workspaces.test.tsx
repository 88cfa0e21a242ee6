import { screen } from '@testing-library/react-native';

import { MAX_DEPTH, MAX_NODE_COUNT } from '@/src/services/editor/limits';
import { WORKSPACE_IDS } from '@/src/services/workspace/workspaceId';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';

describe('after a restart', () => {
  beforeEach(async () => {
    const services = await renderApp();
    for (const workspaceId of WORKSPACE_IDS) {
      await pressTab(`Workspace ${workspaceId}`);
      await pressKeys(`${workspaceId} 0`);
    }
    await restartApp(services);
  });

  it('opens the workspace that was active', () => {
    expectExpression('40');
  });

  it('has the expression of each workspace', async () => {
    for (const workspaceId of WORKSPACE_IDS) {
      await pressTab(`Workspace ${workspaceId}`);
      expectExpression(`${workspaceId}0`);
    }
  });

  it('has the undo stack of each workspace', async () => {
    for (const workspaceId of WORKSPACE_IDS) {
      await pressTab(`Workspace ${workspaceId}`);
      await pressButton('Undo');
      expectExpression(`${workspaceId}`);
    }
  });
});

describe('Ans', () => {
  it('is disabled in a workspace that has no result yet', async () => {
    await renderApp();
    await pressKeys('5 =');
    await pressTab('Workspace 2');
    expect(screen.getByRole('button', { name: 'Last answer' })).toBeDisabled();
  });

  it('continues a calculation at full precision', async () => {
    await renderApp({ settings: { sigDigits: 4 } });
    await pressKeys('1 ÷ 3 = × 3');
    expectResult('1');
  });

  it('survives a restart', async () => {
    const services = await renderApp();
    await pressKeys('6 × 7 =');
    await restartApp(services);
    await pressKeys('2 Ans');
    expectResult('84');
  });
});

it.each([
  ['too long', '1'.repeat(MAX_NODE_COUNT), '2'],
  ['nested too deeply', `${'('.repeat(MAX_DEPTH)}1${')'.repeat(MAX_DEPTH)}`, 'a/b'],
])('refuses with a toast a key that makes the expression %s', async (cause, text, keys) => {
  await renderApp({ expressions: [text] });
  const expected = screen.getByLabelText('Expression').props['aria-valuetext'];
  await pressKeys(keys);
  expect(screen.getByText(new RegExp(cause))).toBeOnTheScreen();
  expect(screen.getByLabelText('Expression')).toHaveProp('aria-valuetext', expected);
});
