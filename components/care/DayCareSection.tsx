import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowGroup, SectionTitle } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { type CareWindow, getWindowEntity, getWindowName } from '@/lib/domain/careWindows';
import { cancelDate, restoreDate } from '@/lib/domain/commands/care';
import { listExcludedWindows, listWindowPeriodsOn } from '@/lib/domain/queries/care';
import type { LocalDate } from '@/lib/domain/rows';
import { describeCareWindow } from '@/lib/formatting/describeCareWindow';

import { RestoreButton } from './RestoreButton';
import { WINDOW_APPEARANCE } from './windowAppearance';

/** The care needs and caregivers of one date, with the changes that apply to that date only. */
export function DayCareSection({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const formatter = useFormatter();
  const saveEdits = useSaveEdits();
  const { askChoice } = useDialogs();

  async function askForAction(window: CareWindow): Promise<void> {
    const entity = getWindowEntity(window);
    const name = getWindowName(window);
    const action = await askChoice({
      title: name,
      message: describeCareWindow(t, formatter, window),
      choices: [
        { value: 'cancel', label: t(`care.${entity}.cancelDate`) },
        { value: 'edit', label: t(`care.${entity}.editTitle`) },
      ],
    });
    if (action === 'edit')
      router.push({ pathname: WINDOW_APPEARANCE[entity].editorPath, params: { id: window.id } });
    if (action === 'cancel')
      await saveEdits(cancelDate(window, date), { undoMessage: t('care.day.cancelled', { name }) });
  }

  return (
    <>
      <SectionTitle title={t('care.day.title')} />
      <RowGroup>
        {listWindowPeriodsOn(view, date).map((period) => (
          <ListRow
            key={period.row.id}
            leading={<IconDisc {...WINDOW_APPEARANCE[period.kind]} />}
            title={getWindowName(period.row)}
            subtitle={t(`care.${period.kind}.dayTimes`, {
              times: formatter.formatInterval(period, view.user.timeZone),
            })}
            onPress={() => askForAction(period.row)}
          />
        ))}
        {listExcludedWindows(view, date).map((window) => (
          <ListRow
            key={window.id}
            leading={
              <IconDisc icon={WINDOW_APPEARANCE[getWindowEntity(window)].icon} tint="neutral" />
            }
            title={getWindowName(window)}
            subtitle={t(`care.${getWindowEntity(window)}.cancelDate`)}
            trailing={
              <RestoreButton
                name={getWindowName(window)}
                onPress={() => saveEdits(restoreDate(window, date))}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconDisc icon={Plus} tint="neutral" />}
          title={t('care.day.addNeed')}
          onPress={() => router.push({ pathname: '/edit/care-need', params: { date } })}
        />
      </RowGroup>
    </>
  );
}
