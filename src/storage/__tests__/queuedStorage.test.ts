import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createQueuedStorage } from '../queuedStorage';

function createQueue(faults = {}) {
  jest.useFakeTimers();
  const storage = Object.assign(new FakeStorage(), faults);
  const onWriteResult = jest.fn();
  return {
    storage,
    onWriteResult,
    queue: createQueuedStorage(storage.openInstances().primary, onWriteResult),
  };
}

it('starts a write in the same tick when it is idle', () => {
  const { storage, queue } = createQueue();
  queue.enqueueWrite({ a: '1' });
  expect(storage.writeCount).toBe(1);
});

it('merges the writes that wait', async () => {
  const { storage, queue } = createQueue({ writeDelayMs: 500 });
  ['1', '2', '3', '4'].forEach(a => queue.enqueueWrite({ a }));
  await jest.advanceTimersByTimeAsync(5_000);
  expect({
    writeCount: storage.writeCount,
    value: storage.data.primary.get('a'),
  }).toEqual({ writeCount: 2, value: '4' });
});

it('splits merged writes at 500 keys', async () => {
  const { storage, queue } = createQueue();
  for (let index = 0; index < 1_200; index += 1) {
    queue.enqueueWrite({ [`key${index}`]: '1' });
  }
  await queue.flushWrites();
  expect(storage.data.primary.size).toBe(1_200);
});

it('reads a queued value', async () => {
  const { queue } = createQueue({ writeDelayMs: 500 });
  queue.enqueueWrite({ a: '1' });
  queue.enqueueWrite({ a: '2' });
  expect(await queue.readValues(['a', 'b'])).toEqual({ a: '2', b: null });
});

it('lists a queued key', async () => {
  const { queue } = createQueue({ writeDelayMs: 500 });
  queue.enqueueWrite({ a: '1' });
  expect(await queue.readAllKeys()).toEqual(['a']);
});

it('retries a failed write', async () => {
  const { storage, queue } = createQueue({ shouldFailWrites: true });
  queue.enqueueWrite({ a: '1' });
  await jest.advanceTimersByTimeAsync(5_000);
  storage.shouldFailWrites = false;
  await jest.advanceTimersByTimeAsync(2_000);
  expect(storage.data.primary.get('a')).toBe('1');
});

it('reports a failed write', async () => {
  const { onWriteResult, queue } = createQueue({ shouldFailWrites: true });
  queue.enqueueWrite({ a: '1' });
  await jest.advanceTimersByTimeAsync(0);
  expect(onWriteResult.mock.calls).toEqual([[true]]);
});

it('rejects a flush while writes fail', async () => {
  const { queue } = createQueue({ shouldFailWrites: true });
  queue.enqueueWrite({ a: '1' });
  await expect(queue.flushWrites()).rejects.toThrow('storage write failed');
});

it('drops the waiting writes when it closes', async () => {
  const { storage, queue } = createQueue({ writeDelayMs: 500 });
  queue.enqueueWrite({ active: '1' });
  queue.enqueueWrite({ waiting: '1' });
  void queue.closeQueue();
  queue.enqueueWrite({ late: '1' });
  await jest.advanceTimersByTimeAsync(5_000);
  expect([...storage.data.primary.keys()]).toEqual(['active']);
});
