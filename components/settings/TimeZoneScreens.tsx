import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeZoneList } from '@/components/forms/LocationLists';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { getTimeZoneLabel } from '@/lib/locations/timeZones';

import { PickerScreen } from './PickerScreen';

interface TimeZoneScreenProps {
  setting: 'memberTimeZone' | 'householdTimeZone';
  value: string;
  onSave: (timeZone: string) => Promise<boolean>;
}

/** Says what moves with the zone before it saves another one. */
function TimeZoneScreen({ setting, value, onSave }: TimeZoneScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { askConfirmation } = useDialogs();

  async function changeTimeZone(timeZone: string): Promise<void> {
    if (timeZone === value) return goBack();
    const city = getTimeZoneLabel(timeZone, t);
    const isConfirmed = await askConfirmation({
      title: t('settings.timeZoneChange.question', { city }),
      message: t(`settings.${setting}.warning`, { city }),
      confirmLabel: t('settings.timeZoneChange.confirm'),
    });
    if (isConfirmed && (await onSave(timeZone))) goBack();
  }

  return (
    <PickerScreen title={t(`settings.${setting}.title`)} message={t(`settings.${setting}.message`)}>
      <TimeZoneList value={value} onChange={changeTimeZone} />
    </PickerScreen>
  );
}

export function MemberTimeZoneScreen(): ReactElement {
  const { user } = useHouseholdView();
  const saveProfile = useSaveProfile();
  return (
    <TimeZoneScreen
      setting="memberTimeZone"
      value={user.timeZone}
      onSave={(timeZone) => saveProfile(() => ({ timeZone }))}
    />
  );
}

export function HouseholdTimeZoneScreen(): ReactElement {
  const { household } = useHouseholdView();
  const saveEdits = useSaveEdits();
  return (
    <TimeZoneScreen
      setting="householdTimeZone"
      value={household.timeZone}
      onSave={(timeZone) =>
        saveEdits([{ entity: 'household', op: 'upsert', row: { ...household, timeZone } }])
      }
    />
  );
}
