import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../support/getLaunchOptions';
import { PROJECTS } from './projects';
import type { DeviceOptions } from './support/test';

const port = process.env.PREVIEW_PORT ?? '8092';
const baseURL = `http://127.0.0.1:${port}`;
// Vite resolves it from its root, dev/.
const buildDirectory = '../output/screenshot-preview';
const launchOptions = getLaunchOptions();

export default defineConfig<DeviceOptions>({
  outputDir: '../../output/screenshot-results',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  projects: PROJECTS,
  use: {
    baseURL,
    launchOptions: {
      ...launchOptions,
      // Hinting rounds glyph widths, which phones do not.
      args: [...(launchOptions.args ?? []), '--font-render-hinting=none'],
    },
    actionTimeout: 20_000,
    hasTouch: true,
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: [
      `npx vite build dev --outDir ${buildDirectory} --emptyOutDir`,
      `npx vite preview dev --outDir ${buildDirectory} --host 127.0.0.1 --port ${port} --strictPort`,
    ].join(' && '),
    cwd: path.join(__dirname, '../..'),
    url: baseURL,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
