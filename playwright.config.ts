import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/getLaunchOptions';

const port = process.env.PREVIEW_PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;
// Vite resolves it from its root, dev/.
const outputDirectory = '../output/e2e-preview';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  webServer: {
    // A development build keeps React's warnings, which fail the test that causes them.
    command: [
      `npx vite build dev --mode development --minify false --outDir ${outputDirectory} --emptyOutDir`,
      `npx vite preview dev --outDir ${outputDirectory} --host 127.0.0.1 --port ${port} --strictPort`,
    ].join(' && '),
    cwd: __dirname,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
