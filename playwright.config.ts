import { execSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_BASE_URL, API_PORT, APP_BASE_URL, APP_PORT } from './e2e/support/addresses';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LOCALES = ['en-GB', 'es-ES'];
const COLOUR_SCHEMES = ['light', 'dark'] as const;

const databasePath = path.join(tmpdir(), `twoshift-e2e-${API_PORT}.sqlite3`);
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

/** One project for each combination, named like `screens-dark-360-es`. */
const screenProjects = COLOUR_SCHEMES.flatMap((colorScheme) =>
  VIEWPORTS.flatMap((viewport) =>
    LOCALES.map((locale) => ({
      name: `screens-${colorScheme}-${viewport.width}-${locale.slice(0, 2)}`,
      testDir: 'e2e/screens',
      use: { colorScheme, viewport, locale, deviceScaleFactor: 2 },
    })),
  ),
);

export const API_SERVER = {
  cwd: 'server',
  command: [
    `rm -f ${databasePath}*`,
    'poetry run python manage.py migrate --verbosity 0',
    `poetry run uvicorn config.asgi:application --port ${API_PORT} --lifespan off --log-level warning --timeout-keep-alive 600`,
  ].join(' && '),
  env: { DJANGO_SETTINGS_MODULE: 'dev.settings', DATABASE_URL: `sqlite:///${databasePath}` },
  url: `${API_BASE_URL}/health`,
  reuseExistingServer: !process.env.CI,
};

export const APP_SERVER = {
  cwd: 'dev',
  command: `npx expo start --port ${APP_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(API_PORT) },
  url: APP_BASE_URL,
  reuseExistingServer: !process.env.CI,
  timeout: 180_000,
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_BASE_URL,
    viewport: VIEWPORTS[0],
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [{ name: 'flows', testDir: 'e2e/flows' }, ...screenProjects],
  webServer: [API_SERVER, APP_SERVER],
});
