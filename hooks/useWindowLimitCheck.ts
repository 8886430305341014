import { useTranslation } from 'react-i18next';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  isWindowLimitReached,
  WINDOW_COUNT_LIMITS,
  type WindowEntity,
} from '@/lib/domain/careWindows';

/** The returned function tells whether one more window fits, and tells the user when it does not. */
export function useWindowLimitCheck(entity: WindowEntity): () => boolean {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const { adapters } = useServices();
  return () => {
    if (!isWindowLimitReached(view, entity)) return true;
    adapters.showToast({ text: t(`care.${entity}.limit`, { limit: WINDOW_COUNT_LIMITS[entity] }) });
    return false;
  };
}
