import { AxeBuilder } from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import { createFormatter, type Formatter } from '@/lib/formatting/createFormatter';
import { createI18n, resolveLanguage } from '@/lib/i18n';
import { writeCredentials } from '@/lib/storage/credentialStorage';

import { APP_BASE_URL } from './addresses';
import { fetchUser, type TestMember } from './members';

// Chromium itself logs each refused or failed request, including those that a test provokes.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Opens `path` in a new browser context, signed in as `member` or signed out. */
  openPhone(
    member: TestMember | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
  /** Saves a screenshot of the page's current state, and fails on a serious axe violation. */
  captureScreen(page: Page, name: string): Promise<void>;
  t: TFunction;
  formatter: Formatter;
}

async function buildStorageState(member: TestMember) {
  const entries = new Map<string, string>();
  const adapters = {
    tokenStore: {
      clear: async () => entries.delete('sessionToken'),
      write: async (token: string) => entries.set('sessionToken', token),
    },
    storage: {
      multiSet: async (pairs: [string, string][]) => pairs.forEach((pair) => entries.set(...pair)),
    },
  };
  await writeCredentials(adapters, { token: member.token, user: await fetchUser(member) });
  const localStorage = Array.from(entries, ([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_BASE_URL, localStorage }] };
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // These two describe an HTML document, which the app on a phone does not have.
    .disableRules(['document-title', 'meta-viewport'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

export const test = base.extend<Fixtures>({
  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (member, path = '/', options = {}) => {
      const storageState = member ? await buildStorageState(member) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      context.on('weberror', (error) => consoleProblems.push(String(error.error().stack)));
      context.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async captureScreen({}, provide, { project }) {
    await provide(async (page, name) => {
      const directory = project.name.replace('screens-', '');
      await page.screenshot({
        path: `screenshots/${directory}/${name}.png`,
        animations: 'disabled',
        // Expo's dev server shows this badge while it builds a bundle for any page.
        style: '.__expo_fast_refresh { display: none !important; }',
      });
      expect.soft(await listSeriousViolations(page), `axe violations of "${name}"`).toEqual([]);
    });
  },

  async t({ locale }, provide) {
    await provide(createI18n(resolveLanguage('system', locale ?? 'en')).t);
  },

  async formatter({ t, locale }, provide) {
    await provide(
      createFormatter({
        t,
        language: resolveLanguage('system', locale ?? 'en'),
        uses24HourClock: true,
      }),
    );
  },
});

export { expect };
