import { createWriteQueue, MAX_WRITE_DELAY_MS } from './writeQueue';

beforeEach(() => jest.useFakeTimers());

const createWrite = () => jest.fn(async () => true);
const createFailingWrite = () => jest.fn(async () => false);
const waitForBatch = () => jest.advanceTimersByTimeAsync(MAX_WRITE_DELAY_MS);

it('runs a burst of requests as one write', async () => {
  const write = createWrite();
  const { scheduleWrite } = createWriteQueue(jest.fn());
  scheduleWrite(write);
  scheduleWrite(write);
  await waitForBatch();
  expect(write).toHaveBeenCalledTimes(1);
});

it('writes during continuous changes', async () => {
  const write = createWrite();
  const { scheduleWrite } = createWriteQueue(jest.fn());
  for (let elapsedMs = 0; elapsedMs <= MAX_WRITE_DELAY_MS; elapsedMs += 100) {
    scheduleWrite(write);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(write).toHaveBeenCalledTimes(1);
});

it('flushes without waiting for the delay', async () => {
  const write = createWrite();
  const { scheduleWrite, flushWrites } = createWriteQueue(jest.fn());
  scheduleWrite(write);
  await flushWrites();
  expect(write).toHaveBeenCalledTimes(1);
});

it('writes without a delay outside the foreground', async () => {
  const write = createWrite();
  const { scheduleWrite, setIsForeground } = createWriteQueue(jest.fn());
  setIsForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  scheduleWrite(write);
  await jest.advanceTimersByTimeAsync(0);
  expect(write).toHaveBeenCalledTimes(1);
});

it('retries a failed write on the next change of any key', async () => {
  const failingWrite = createFailingWrite();
  const { scheduleWrite } = createWriteQueue(jest.fn());
  scheduleWrite(failingWrite);
  await waitForBatch();
  scheduleWrite(createWrite());
  await waitForBatch();
  expect(failingWrite).toHaveBeenCalledTimes(2);
});

it('reports consecutive failures once', async () => {
  const onFailure = jest.fn();
  const { scheduleWrite, flushWrites } = createWriteQueue(onFailure);
  scheduleWrite(createFailingWrite());
  await flushWrites();
  await flushWrites();
  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('reports a new failure after a successful write', async () => {
  const onFailure = jest.fn();
  const write = createFailingWrite();
  const { scheduleWrite, flushWrites } = createWriteQueue(onFailure);
  scheduleWrite(write);
  await flushWrites();
  write.mockResolvedValueOnce(true);
  await flushWrites();
  scheduleWrite(write);
  await flushWrites();
  expect(onFailure).toHaveBeenCalledTimes(2);
});
