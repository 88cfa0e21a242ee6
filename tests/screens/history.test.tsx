import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createWorkspace } from '@/tests/support/createWorkspace';
import { buildHistory, buildHistoryEntry } from '@/tests/support/historyFixtures';
import { pressButton } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { deleteRow } from '@/tests/support/screen/listActions';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { enterSliderField, expectSliderFields } from '@/tests/support/screen/sliderActions';
import { advanceTime } from '@/tests/support/screen/timers';

function renderHistoryScreen(history: unknown[], options = {}) {
  return renderApp({ initialUrl: '/history', data: { history }, ...options });
}

/** Returns each row's label up to its workspace and time, such as "2 plus 3 gives 5". */
function listRowLabels() {
  return screen
    .queryAllByHintText('Loads the calculation')
    .map((row) => row.props.accessibilityLabel.split(', Workspace')[0]);
}

describe('the list', () => {
  it('shows the empty state, without "Clear all"', async () => {
    await renderHistoryScreen([]);

    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull();
  });

  it('puts the newest calculation first', async () => {
    await renderApp();
    await pressKeys('1 = 2 =');

    await pressButton('History');

    expect(listRowLabels()).toEqual(['2 gives 2', '1 gives 1']);
  });

  it('skips an identical consecutive calculation', async () => {
    await renderApp();
    await pressKeys('7 = = 7 =');

    await pressButton('History');

    expect(listRowLabels()).toEqual(['7 gives 7']);
  });

  it('shows an opened plot with its parameters', async () => {
    await renderApp({ expressions: ['K/s'], sliders: { K: { value: 3 } } });
    await pressButton('Open plot');
    await pressButton('Back');

    await pressButton('History');

    expect(screen.getByText('Bode plot')).toBeOnTheScreen();
    expect(screen.getByText('K = 3')).toBeOnTheScreen();
  });

  it('shows the polar form of a complex result', async () => {
    await renderApp();
    await pressKeys('3 + 4 j =');

    await pressButton('History');

    expect(screen.getByText('5 ∠ 53.13010235°')).toBeOnTheScreen();
  });

  it('lists the formulas and numbers that a calculation used', async () => {
    await renderApp({ expressions: ['2*G'], formulas: { G: 'a+1' }, sliders: { a: { value: 3 } } });
    await pressKeys('=');

    await pressButton('History');

    expect(listRowLabels()).toEqual(['2 times G gives 8, G = a plus 1, a = 3']);
  });

  it('groups the entries by day', async () => {
    const createdAt = dayjs().subtract(1, 'day').toISOString();

    await renderHistoryScreen([buildHistoryEntry('1'), buildHistoryEntry('2', { createdAt })]);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday']);
  });

  it('mounts no more rows for 500 entries than fill the screen', async () => {
    await renderHistoryScreen(buildHistory(500));

    expect(listRowLabels()[0]).toBe('0 gives 0');
    expect(listRowLabels().length).toBeLessThan(15);
  });
});

describe('a tapped entry', () => {
  const { variables } = createWorkspace('R', { R: { value: 4700, min: 1000, max: 9000 } });
  const entry = buildHistoryEntry('2*R', { workspaceId: 3, variables, resultText: '9400' });

  it('loads into the active workspace with its sliders', async () => {
    await renderHistoryScreen([entry]);

    await pressButton(/gives 9400/);

    expectResult('9400');
    expectSliderFields('R', { Value: '4.7k', Minimum: '1k', Maximum: '9k' });
  });

  it('is undone in one step, sliders included', async () => {
    await renderHistoryScreen([entry], { expressions: ['R+1'], sliders: { R: { value: 5 } } });
    await pressButton(/gives 9400/);

    await pressButton('Undo');

    expectResult('6');
  });

  it('offers its angle unit when the current one differs', async () => {
    await renderHistoryScreen([
      buildHistoryEntry('sin(30)', { resultText: '0.5', angleUnit: 'deg' }),
    ]);
    await pressButton(/gives 0.5/);

    await pressButton('Use degrees');

    expectResult('0.5');
  });
});

describe("an entry with another formula for a workspace's letter", () => {
  beforeEach(async () => {
    const { variables } = createWorkspace('G', {}, { G: '3+4' });
    const entry = buildHistoryEntry('2*G', { variables, resultText: '14' });
    await renderHistoryScreen([entry], { expressions: ['G'], formulas: { G: '1+1' } });
    await pressButton(/gives 14/);
  });

  it('loads after confirmation', async () => {
    await pressButton('Replace');

    expectResult('14');
  });

  it('changes nothing when cancelled', async () => {
    await pressButton('Cancel');
    await pressButton('Back');

    expectResult('2');
  });
});

async function tunePlot() {
  await pressButton('Open plot');
  await enterSliderField('Value of K', '7');
  await pressButton('Back');
}

describe('the entry of a tuned plot', () => {
  beforeEach(async () => {
    await renderApp({ expressions: ['K/(s+1)'] });
    await tunePlot();
  });

  it('is updated, not repeated', async () => {
    await pressButton('History');

    expect(listRowLabels()).toEqual([expect.stringMatching(/K = 7$/)]);
  });

  it('loads with the tuned value', async () => {
    await pressKeys('AC');
    await pressButton('History');

    await pressButton(/gives Bode plot/);

    expectSliderFields('K', { Value: '7' });
  });
});

describe('a named entry', () => {
  async function nameLastEntry(name: string) {
    await fireEvent.press(screen.getAllByRole('button', { name: 'Name and pin' }).at(-1));
    await fireEvent.changeText(screen.getByPlaceholderText('Name'), name);
    await pressButton('Save');
  }

  it('is pinned at the top, also after a restart', async () => {
    const services = await renderHistoryScreen(buildHistory(2));
    await nameLastEntry('Filter');

    await restartApp(services, '/history');

    expect(listRowLabels()).toEqual(['Filter, 1 gives 1', '0 gives 0']);
  });

  it('survives "Clear all"', async () => {
    await renderHistoryScreen(buildHistory(2));
    await nameLastEntry('Filter');

    await pressButton('Clear all');
    await pressButton('Clear history');

    expect(listRowLabels()).toEqual(['Filter, 1 gives 1']);
  });

  it('returns to its day when unpinned', async () => {
    await renderHistoryScreen(buildHistory(2));
    await nameLastEntry('Filter');

    await pressButton('Rename or unpin Filter');
    await pressButton('Unpin');

    expect(listRowLabels()).toEqual(['0 gives 0', '1 gives 1']);
  });

  it('keeps its values when its plot is tuned', async () => {
    await renderApp({ expressions: ['K/(s+1)'] });
    await pressButton('Open plot');
    await pressButton('Back');
    await pressButton('History');
    await nameLastEntry('Plant');
    await pressButton(/^Plant/);

    await tunePlot();

    await pressButton('History');
    expect(listRowLabels()).toEqual([
      expect.stringMatching(/^Plant.*K = 1$/),
      expect.stringMatching(/K = 7$/),
    ]);
  });

  it('is refused with a message when there is no room', async () => {
    const resultText = '1'.repeat(900_000);
    await renderHistoryScreen([
      buildHistoryEntry('1', { name: 'Large', resultText }),
      buildHistoryEntry('2'),
    ]);

    await nameLastEntry('Filter');

    expectAlert(/no room for another named calculation/);
  });
});

describe('deletion', () => {
  beforeEach(() => renderHistoryScreen(buildHistory(3)));

  it('removes one entry by the Delete action', async () => {
    await deleteRow(/^1 gives/);

    expect(listRowLabels()).toEqual(['0 gives 0', '2 gives 2']);
  });

  it('restores the entry at its index by Undo in the toast', async () => {
    await deleteRow(/^1 gives/);

    await pressButton('Undo');

    expect(listRowLabels()).toEqual(['0 gives 0', '1 gives 1', '2 gives 2']);
  });

  it('restores several entries deleted in a row by one Undo', async () => {
    await deleteRow(/^0 gives/);
    await deleteRow(/^2 gives/);
    await deleteRow(/^1 gives/);

    await pressButton('Undo');

    expect(listRowLabels()).toEqual(['0 gives 0', '1 gives 1', '2 gives 2']);
  });

  it('does not restore an entry whose toast has gone', async () => {
    await deleteRow(/^0 gives/);
    await advanceTime(10_000);
    await deleteRow(/^1 gives/);

    await pressButton('Undo');

    expect(listRowLabels()).toEqual(['1 gives 1', '2 gives 2']);
  });

  it('removes all entries when "Clear all" is confirmed', async () => {
    await pressButton('Clear all');
    await pressButton('Clear history');

    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
  });

  it('keeps all entries when "Clear all" is cancelled', async () => {
    await pressButton('Clear all');
    await pressButton('Cancel');

    expect(listRowLabels()).toHaveLength(3);
  });
});

describe('the stored history', () => {
  it('survives a restart', async () => {
    const services = await renderApp({ expressions: ['2+a'], sliders: { a: { value: 3 } } });
    await pressKeys('=');

    await restartApp(services, '/history');

    expect(listRowLabels()).toEqual(['2 plus a gives 5, a = 3']);
  });

  it('does not bring a deleted entry back after a restart', async () => {
    const services = await renderHistoryScreen(buildHistory(2));
    await deleteRow(/^0 gives/);

    await restartApp(services, '/history');

    expect(listRowLabels()).toEqual(['1 gives 1']);
  });

  it('drops the oldest of 500 entries for a new calculation', async () => {
    const history = buildHistory(500);
    const services = await renderApp({ data: { history } });

    await pressKeys('6 × 7 =');

    const [newEntry, ...olderEntries] = await readStoredData(services, 'history');
    expect(newEntry.resultText).toBe('42');
    expect(olderEntries).toEqual(history.slice(0, 499));
  });

  it('keeps the other 499 entries when one of 500 is damaged', async () => {
    const history = buildHistory(500);
    const damagedEntry = { ...history[250], row: [{ type: 'fraction', slots: [] }] };
    const services = await renderApp({ data: { history: history.with(250, damagedEntry) } });

    await pressKeys('6 × 7 =');

    const olderEntries = (await readStoredData(services, 'history')).slice(1);
    expect(olderEntries).toEqual(history.toSpliced(250, 1));
  });
});
