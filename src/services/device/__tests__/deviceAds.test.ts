import { once } from 'node:events';
import { createServer } from 'node:http';
import { Linking } from 'react-native';
import { createDeviceAds } from '../deviceAds';

const BANNER = {
  imageUrl: 'https://ads.example/banner.png',
  linkUrl: 'https://ads.example/offer',
  altText: 'Kettlebells',
};

const nodeFetch = global.fetch;
let server;
let bannerUrl;
let fetchSpy;

function setResponse(statusCode, body) {
  server.on('request', (_request, response) =>
    response.writeHead(statusCode).end(body),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  bannerUrl = `https://127.0.0.1:${server.address().port}/banner.json`;
  // The loopback server has no certificate, so only the scheme is replaced.
  fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockImplementation((url, options) =>
      nodeFetch(url.replace('https:', 'http:'), options),
    );
});

afterEach(async () => {
  jest.useRealTimers();
  fetchSpy.mockRestore();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it('loads a valid banner', async () => {
  setResponse(200, JSON.stringify(BANNER));

  await expect(createDeviceAds(bannerUrl).loadBanner()).resolves.toEqual(
    BANNER,
  );
});

it('sends no data about the trainee', async () => {
  setResponse(200, JSON.stringify(BANNER));

  const [[request]] = await Promise.all([
    once(server, 'request'),
    createDeviceAds(bannerUrl).loadBanner(),
  ]);

  expect([request.method, request.url]).toEqual(['GET', '/banner.json']);
  expect(fetchSpy).toHaveBeenCalledWith(bannerUrl, {
    credentials: 'omit',
    headers: { Accept: 'application/json', 'Accept-Language': '*' },
    signal: expect.any(AbortSignal),
  });
});

it('rejects an error status', async () => {
  setResponse(503, JSON.stringify(BANNER));

  await expect(createDeviceAds(bannerUrl).loadBanner()).rejects.toThrow(
    'status 503',
  );
});

it('rejects invalid JSON', async () => {
  setResponse(200, '<html>');

  await expect(createDeviceAds(bannerUrl).loadBanner()).rejects.toMatchObject({
    name: 'SyntaxError',
  });
});

it.each([
  ['linkUrl', 'http://ads.example/offer'],
  ['linkUrl', 'tel:5550100'],
  ['imageUrl', 'http://ads.example/banner.png'],
  ['imageUrl', undefined],
  ['altText', ' '],
])('rejects a banner whose %s is %p', async (fieldName, value) => {
  setResponse(200, JSON.stringify({ ...BANNER, [fieldName]: value }));

  await expect(createDeviceAds(bannerUrl).loadBanner()).rejects.toThrow(
    fieldName,
  );
});

it.each([
  ['headers', () => undefined],
  ['body', response => response.writeHead(200).write('{')],
])('aborts after 5 s of waiting for the %s', async (_part, startResponse) => {
  const bannerPromise = createDeviceAds(bannerUrl).loadBanner();
  const [, response] = await once(server, 'request');
  startResponse(response);
  if (response.headersSent) {
    await fetchSpy.mock.results[0].value;
  }

  jest.advanceTimersByTime(5000);

  await expect(bannerPromise).rejects.toMatchObject({ name: 'AbortError' });
});

it('rejects when the connection drops', async () => {
  server.on('request', request => request.destroy());

  await expect(createDeviceAds(bannerUrl).loadBanner()).rejects.toThrow(
    'fetch failed',
  );
});

it.each([
  ['no address', () => ''],
  ['a non-https address', () => bannerUrl.replace('https:', 'http:')],
])('makes no request with %s', async (_description, getUrl) => {
  await expect(createDeviceAds(getUrl()).loadBanner()).rejects.toThrow(
    'adBannerUrl must be an https URL',
  );

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('opens the link through the system', async () => {
  await createDeviceAds(bannerUrl).openBannerLink(BANNER);

  expect(Linking.openURL).toHaveBeenCalledWith('https://ads.example/offer');
});
