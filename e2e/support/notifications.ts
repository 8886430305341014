import type { Locator, Page } from '@playwright/test';

import type { NotificationPermission } from '@/lib/adapters/types';

/** Changes the permission as the system's settings would, and launches a tab's page again. */
export async function setPermission(page: Page, permission: NotificationPermission): Promise<void> {
  await page.getByRole('tablist').waitFor();
  await page.evaluate(
    (value) => window.pushGateway.recording.setState({ permission: value }),
    permission,
  );
  await page.reload();
  await page.getByRole('tablist').waitFor();
}

export function readRecording(page: Page) {
  return page.evaluate(() => window.pushGateway.recording.getState());
}

export function getBanner(page: Page, title: string): Locator {
  return page.getByRole('alert').getByRole('button', { name: title });
}
