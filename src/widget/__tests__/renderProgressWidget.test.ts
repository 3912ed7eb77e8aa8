import { renderProgressWidget } from '../renderProgressWidget';
import {
  listNativeProps,
  listTexts,
  MEDIUM_SIZE,
  SMALL_SIZE,
  SNAPSHOT,
} from './widgetFixtures';

jest.mock('react-native-localize', () => ({ getTimeZone: () => 'UTC' }));

function renderOnDate(localDate, size, snapshot = SNAPSHOT) {
  jest.useFakeTimers({ now: new Date(localDate) });
  return renderProgressWidget(snapshot, size);
}

function getRootProps(element) {
  return listNativeProps(element, 'LinearLayoutWidget')[0];
}

afterEach(() => jest.useRealTimers());

describe.each(['light', 'dark'])('the %s tree', theme => {
  it.each([
    ['all done', '2027-03-01', ['100%', '2 of 2 done']],
    ['in progress', '2027-03-02', ['0%', '0 of 2 done']],
    ['a rest day', '2027-03-03', ['Rest day']],
    ['no exercises', '2027-03-04', ['Add an exercise']],
    ['a date after the last entry', '2027-03-05', ['Open Tallybell']],
    ['a date before the first entry', '2027-02-28', ['Open Tallybell']],
  ])('builds the small layout for %s', (_, localDate, expectedTexts) => {
    expect(listTexts(renderOnDate(localDate, SMALL_SIZE)[theme])).toEqual(
      expectedTexts,
    );
  });

  it.each([
    ['all done', '2027-03-01', ['100%', 'TODAY', '2 of 2 done']],
    ['in progress', '2027-03-02', ['0%', 'TODAY', '0 of 2 done']],
    ['a rest day', '2027-03-03', ['TODAY', 'Rest day']],
    ['no exercises', '2027-03-04', ['TODAY', 'Add an exercise']],
    ['a date after the last entry', '2027-03-05', ['Open Tallybell']],
  ])('builds the medium layout for %s', (_, localDate, expectedTexts) => {
    expect(listTexts(renderOnDate(localDate, MEDIUM_SIZE)[theme])).toEqual(
      expectedTexts,
    );
  });

  it.each([SMALL_SIZE, MEDIUM_SIZE])(
    'shows the app name without a snapshot at $width dp',
    size => {
      expect(listTexts(renderOnDate('2027-03-01', size, null)[theme])).toEqual([
        'Tallybell',
      ]);
    },
  );
});

it.each([
  ['light', '#151718'],
  ['dark', '#FFFFFF'],
])('draws the %s text in %s', (theme, expectedColor) => {
  const [percentageProps] = listNativeProps(
    renderOnDate('2027-03-01', SMALL_SIZE)[theme],
    'TextWidget',
  );

  expect(percentageProps.color).toBe(expectedColor);
});

it('opens Home on a tap', () => {
  expect(
    getRootProps(renderOnDate('2027-03-01', SMALL_SIZE).light),
  ).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'tallybell://home' },
  });
});

it('labels the bitmap for screen readers', () => {
  const { accessibilityLabel } = getRootProps(
    renderOnDate('2027-03-01', SMALL_SIZE).light,
  );

  expect(accessibilityLabel).toBe('Today, 100%, 2 of 2 done');
});
