import { getTimeZone } from 'react-native-localize';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createWidgetTaskHandler } from '../createWidgetTaskHandler';
import { listTexts, SMALL_SIZE, SNAPSHOT } from './widgetFixtures';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

let storage;
let renderedTexts;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T23:59-08:00') });
  getTimeZone.mockReturnValue('America/Los_Angeles');
  storage = new FakeStorage();
  storage.data.primary.set('v1/widgetSnapshot', JSON.stringify(SNAPSHOT));
  renderedTexts = [];
});

afterEach(() => jest.useRealTimers());

function runTask(widgetAction) {
  return createWidgetTaskHandler(storage.openInstances())({
    widgetAction,
    widgetInfo: SMALL_SIZE,
    renderWidget: ({ light }) => renderedTexts.push(listTexts(light)),
  });
}

it('changes from 100%, 2 of 2 to 0%, 0 of 2 after midnight with no launch', async () => {
  await runTask('WIDGET_UPDATE');
  jest.setSystemTime(new Date('2027-03-02T00:01-08:00'));
  await runTask('WIDGET_UPDATE');

  expect(renderedTexts).toEqual([
    ['100%', '2 of 2 done'],
    ['0%', '0 of 2 done'],
  ]);
});

it('follows a time zone change with no launch', async () => {
  await runTask('WIDGET_UPDATE');
  getTimeZone.mockReturnValue('America/New_York');
  await runTask('WIDGET_UPDATE');

  expect(renderedTexts.at(-1)).toEqual(['0%', '0 of 2 done']);
});

it.each([
  ['WIDGET_ADDED', 1],
  ['WIDGET_RESIZED', 1],
  ['WIDGET_DELETED', 0],
])('handles %s with %i renders', async (widgetAction, expectedRenderCount) => {
  await runTask(widgetAction);

  expect(renderedTexts).toHaveLength(expectedRenderCount);
});

describe('with a corrupted snapshot', () => {
  beforeEach(async () => {
    storage.data.primary.set('v1/widgetSnapshot', '{"entries":');
    await runTask('WIDGET_UPDATE');
  });

  it('shows the app name', () => {
    expect(renderedTexts).toEqual([['Tallybell']]);
  });

  it('writes nothing', () => {
    expect(storage.writeCount).toBe(0);
  });
});

it('keeps the previous image when the read fails', async () => {
  storage.shouldFailReads = true;

  await expect(runTask('WIDGET_UPDATE')).rejects.toThrow('storage read failed');
  expect(renderedTexts).toEqual([]);
});
