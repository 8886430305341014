import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, RowGroup } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { getTimeZoneLabel } from '@/lib/locations/timeZones';

/** Rows whose times are in the household's time zone, which is named if the viewer's differs. */
export function HouseholdTimeGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { user, household } = useHouseholdView();
  const hint =
    household.timeZone === user.timeZone
      ? undefined
      : t('care.editor.householdZone', { timeZone: getTimeZoneLabel(household.timeZone, t) });
  return (
    <Field hint={hint}>
      <RowGroup>{children}</RowGroup>
    </Field>
  );
}
