import type { HouseholdView } from '@/lib/domain/householdView';
import { createFormatter } from '@/lib/formatting/createFormatter';
import type { WordingContext } from '@/lib/formatting/wordingContext';
import { createI18n } from '@/lib/i18n';

/** English on a 24-hour clock. */
export function buildWordingContext(view: HouseholdView): WordingContext {
  const { t } = createI18n('en');
  return { view, t, formatter: createFormatter({ t, language: 'en', uses24HourClock: true }) };
}
