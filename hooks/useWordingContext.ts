import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import type { WordingContext } from '@/lib/formatting/wordingContext';

export function useWordingContext(): WordingContext {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const formatter = useFormatter();
  return useMemo(() => ({ view, t, formatter }), [view, t, formatter]);
}
