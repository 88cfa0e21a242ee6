/** Release 1.0.0 wrote both fixtures. A released fixture is never edited. */
import omit from 'lodash/omit';

import { createMemoryStore } from '@/dev/memoryStore';
import { evaluateRow } from '@/src/services/expression/evaluateRow';
import { formatValue } from '@/src/services/formatting/formatValue';
import { type AppStores, getActiveInput } from '@/src/services/stores/appStores';
import { createWorkspaceActions } from '@/src/services/stores/workspaceActions';
import { listSliders } from '@/src/services/variables/variable';
import { failWrites } from '@/tests/support/storageFaults';

import { createFixtureItems, openStores } from './openStores';
import version1 from './version1.json';
import version1Results from './version1Results.generated.json';

jest.useFakeTimers();

const ITEMS = createFixtureItems(version1);
const WORKSPACE_KEYS = ['workspace:1', 'workspace:2', 'workspace:3', 'workspace:4'];

/** Other numbers under the letters of the fixtures' sliders. */
const CONFLICTING_MEMORY = {
  version: 1,
  data: [...'ACKR'].map((name) => ({ name, re: 99, im: 0, createdAt: '2027-01-07T09:00:00.000Z' })),
};

function openFixture(envelopes = {}) {
  return openStores(createMemoryStore({ ...ITEMS, ...createFixtureItems(envelopes) }));
}

function formatActiveResult(stores: AppStores) {
  return formatValue(evaluateRow(getActiveInput(stores), 'final').value, 10);
}

describe('the version 1 fixture', () => {
  it.each(Object.keys(ITEMS))('loads %s without damage', async (key) => {
    expect((await openFixture()).loadStatuses[key]).toBe('loaded');
  });

  it.each(['settings', 'activeWorkspace', 'unlocked'])('loads %s unchanged', async (key) => {
    expect((await openFixture()).values[key]).toEqual(version1[key].data);
  });

  it('loads every digit of the stored values', async () => {
    expect((await openFixture()).values.memory).toMatchObject([
      { name: 'A', value: { re: '0.1', im: '-2.5e-7' }, createdAt: '2027-01-05T09:30:00.000Z' },
      { name: 'Z', value: { re: '50', im: '0' }, createdAt: '2027-01-06T14:00:00.000Z' },
    ]);
  });

  it('loads each history entry with its sliders', async () => {
    const { history } = (await openFixture()).values;
    const entries = history.map((entry) => ({ ...entry, sliders: listSliders(entry.variables) }));
    expect(entries).toMatchObject(version1.history.data);
  });

  it.each(WORKSPACE_KEYS)('loads the expression, undo steps and Ans of %s', async (key) => {
    const convertDoubles = (name, value) =>
      name === 're' || name === 'im' ? String(value) : value;
    const { data } = JSON.parse(ITEMS[key], convertDoubles);
    expect((await openFixture()).values[key]).toMatchObject({
      ...omit(data, 'sliders', 'plot'),
      undoStack: data.undoStack.map((snapshot) => omit(snapshot, 'sliders')),
      redoStack: data.redoStack.map((snapshot) => omit(snapshot, 'sliders')),
    });
  });

  it.each(WORKSPACE_KEYS)('loads the view and the zoom of %s', async (key) => {
    const { plot } = (await openFixture()).values[key];
    expect({ ...plot, isClosedLoop: plot.isClosedLoop === true }).toMatchObject(
      version1[key].data.plot,
    );
  });

  it("keeps a workspace's sliders although Memory holds their letters", async () => {
    const activeWorkspace = { version: 1, data: 1 };
    const { stores } = await openFixture({ memory: CONFLICTING_MEMORY, activeWorkspace });
    createWorkspaceActions(stores, jest.fn()).pressKey('2');
    expect(listSliders(getActiveInput(stores).variables)).toMatchObject(
      version1['workspace:1'].data.sliders,
    );
  });

  it.each([
    [2, '299792383.7'],
    [4, '7.741625276 + 0.9992633441j'],
  ])('gives workspace %i its result %s', async (workspaceId, expected) => {
    const { stores } = await openFixture({ activeWorkspace: { version: 1, data: workspaceId } });
    expect(formatActiveResult(stores)).toBe(expected);
  });

  it('is saved whole in the current version', async () => {
    const { values } = await openFixture();
    const storage = createMemoryStore();
    const { saveValue } = await openStores(storage);
    for (const [key, value] of Object.entries(values)) await saveValue(key, value);
    expect((await openStores(storage)).values).toEqual(values);
  });
});

describe('a version 1 history entry, loaded while Memory holds its letters', () => {
  it.each(version1Results.data)('$id still gives $resultText', async (entry) => {
    const { stores } = await openFixture({
      history: { version: 1, data: [entry] },
      memory: CONFLICTING_MEMORY,
      settings: { version: 1, data: { ...version1.settings.data, angleUnit: entry.angleUnit } },
    });
    const [{ row, variables }] = stores.history.getState();
    createWorkspaceActions(stores, jest.fn()).loadExpression(row, variables);
    expect(formatActiveResult(stores)).toBe(entry.resultText);
  });
});

describe('the backups that version 1 made after a failed read', () => {
  let storage;
  beforeEach(() => {
    storage = createMemoryStore({
      memory: JSON.stringify(CONFLICTING_MEMORY),
      'memory:backup': ITEMS.memory,
      'history:backup': ITEMS.history,
    });
  });

  async function loadStoredNames() {
    return (await openStores(storage)).values.memory.map(({ name }) => name).join('');
  }

  it('return to Memory, beside the newer values', async () => {
    expect(await loadStoredNames()).toBe('ABCKRZ');
  });

  it('return to History', async () => {
    expect((await openStores(storage)).values.history).toHaveLength(version1.history.data.length);
  });

  it('are removed once their values are saved', async () => {
    await openStores(storage);
    expect(Object.keys(storage.items)).toEqual(['memory', 'history']);
  });

  it('stay while writes fail', async () => {
    failWrites(storage);
    await openStores(storage);
    expect(storage.items['memory:backup']).toBe(ITEMS.memory);
  });

  it('add nothing twice when their removal fails', async () => {
    jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('I/O error'));
    await openStores(storage);
    expect(await loadStoredNames()).toBe('ABCKRZ');
  });
});
