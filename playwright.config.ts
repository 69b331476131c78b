import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './dev/chromium';

// WEB_DIR names the build to test, TEST_PORT its port, and CONTENT_DIR real content that is already imported.
const port = Number(process.env.TEST_PORT || 8300);

const servedBy = (command: string, port: number) => ({
  use: { baseURL: `http://127.0.0.1:${port}` },
  webServer: {
    command: `node --import tsx ${command}`,
    env: { HOST: '127.0.0.1', PORT: String(port) },
    url: `http://127.0.0.1:${port}/health`,
    timeout: 600_000,
  },
});

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Real audio keeps time whatever the machine's load. A test that needs a second try is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: LAUNCH_OPTIONS,
    // A service worker hides requests from page.route. Tests of offline use allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'stand-in', testMatch: '*.spec.ts', testIgnore: '*.real.spec.ts', ...servedBy('dev/serve.ts', port) },
    {
      name: 'real',
      testMatch: '*.real.spec.ts',
      ...servedBy(process.env.CONTENT_DIR ? 'backend/serve/main.ts' : 'dev/serve.ts --mirror', port + 1),
    },
  ],
});
