import { Share } from 'react-native';
import LibraryShare from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createDeviceImageSharing as createAndroidSharing } from '../deviceImageSharing.android';
import { createDeviceImageSharing as createIosSharing } from '../deviceImageSharing.ios';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async (_view, { result }) =>
    result === 'tmpfile' ? '/tmp/quote.png' : 'data:image/png;base64,AAAA',
  ),
  releaseCapture: jest.fn(),
}));

const VIEW = { name: 'quote card' };
const SIZE = { widthPx: 1080, heightPx: 1350 };
const shareSpy = jest
  .spyOn(Share, 'share')
  .mockResolvedValue({ action: 'dismissedAction' });

beforeEach(() => jest.clearAllMocks());

it.each([
  ['iOS', 'tmpfile', createIosSharing],
  ['Android', 'data-uri', createAndroidSharing],
])(
  'captures the size in pixels on %s, as a %s',
  async (_platform, result, createSharing) => {
    await createSharing().shareViewImage(VIEW, SIZE);

    expect(captureRef).toHaveBeenCalledWith(VIEW, {
      format: 'png',
      result,
      width: 1080,
      height: 1350,
      sizeUnit: 'px',
    });
  },
);

describe('on iOS', () => {
  it('shares the temporary file through the built-in sheet', async () => {
    await createIosSharing().shareViewImage(VIEW, SIZE);

    expect(shareSpy.mock.calls).toEqual([[{ url: '/tmp/quote.png' }]]);
  });

  it('deletes the temporary file after a failure', async () => {
    shareSpy.mockRejectedValueOnce(new Error('no presenter'));

    await expect(createIosSharing().shareViewImage(VIEW, SIZE)).rejects.toThrow(
      'no presenter',
    );
    expect(releaseCapture).toHaveBeenCalledWith('/tmp/quote.png');
  });
});

describe('on Android', () => {
  it('shares the data URI from internal storage, without failing on a cancel', async () => {
    await createAndroidSharing().shareViewImage(VIEW, SIZE);

    expect(LibraryShare.open).toHaveBeenCalledWith({
      url: 'data:image/png;base64,AAAA',
      type: 'image/png',
      filename: 'tallybell',
      useInternalStorage: true,
      failOnCancel: false,
    });
  });

  it('rejects when the capture fails', async () => {
    captureRef.mockRejectedValueOnce(new Error('no layout'));

    await expect(
      createAndroidSharing().shareViewImage(VIEW, SIZE),
    ).rejects.toThrow('no layout');
  });
});
