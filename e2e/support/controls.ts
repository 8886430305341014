import type { Locator, Page } from '@playwright/test';

import type { Formatter } from '@/lib/formatting/createFormatter';

export function getDayCell(page: Page, formatter: Formatter, date: string): Locator {
  return page.getByRole('button', { name: formatter.formatDate(date, 'spoken') });
}

/** Opens the date or time chip labelled `label` and sets `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
  doneLabel = 'Done',
): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button', { name: doneLabel }).click();
}
