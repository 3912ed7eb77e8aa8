import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  AnnouncementsDeferredContext,
  useAnnouncement,
} from '../useAnnouncement';

function Announcer({ message }) {
  useAnnouncement(message);
  return null;
}

/** Renders each state in turn. */
function listAnnouncements(states) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();
  const { rerender } = render(<Announcer />);
  for (const { message, isDeferred = false } of states) {
    rerender(
      <AnnouncementsDeferredContext value={isDeferred}>
        <Announcer message={message} />
      </AnnouncementsDeferredContext>,
    );
  }
  return announce.mock.calls.flat();
}

it('repeats a message that was cleared in between', () => {
  expect(listAnnouncements([{ message: 'A' }, {}, { message: 'A' }])).toEqual([
    'A',
    'A',
  ]);
});

it('speaks nothing while deferred', () => {
  expect(listAnnouncements([{ message: 'A', isDeferred: true }])).toEqual([]);
});

it('speaks only the latest message after a deferral', () => {
  expect(
    listAnnouncements([
      { message: 'A', isDeferred: true },
      { message: 'B', isDeferred: true },
      { message: 'B' },
    ]),
  ).toEqual(['B']);
});

it('does not repeat a spoken message after a deferral', () => {
  expect(
    listAnnouncements([
      { message: 'A' },
      { message: 'A', isDeferred: true },
      { message: 'A' },
    ]),
  ).toEqual(['A']);
});
