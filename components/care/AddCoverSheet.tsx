import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/FormTextField';
import { PeriodRows } from '@/components/forms/PeriodRows';
import { Button, Sheet } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useNewId } from '@/hooks/useNewId';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { addCover, getCoverPeriod } from '@/lib/domain/commands/care';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import { capitalise } from '@/lib/formatting/createFormatter';
import { createWindowNameSchema } from '@/lib/forms/careWindowForm';

import { HouseholdTimeGroup } from './HouseholdTimeGroup';
import { RecentCaregiverChips } from './RecentCaregiverChips';

interface AddCoverSheetProps {
  conflict: Conflict;
  onClose: () => void;
}

/** Covers a gap with a one-day caregiver window. One tap on a recent name saves it. */
export function AddCoverSheet({ conflict, onClose }: AddCoverSheetProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const { formatDate, formatTimeRange } = useFormatter();
  const saveEdits = useSaveEdits();
  const id = useNewId();
  const [period, setPeriod] = useState(() => getCoverPeriod(view, conflict));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createWindowNameSchema(t, 'caregiverWindow') })),
    defaultValues: { name: '' },
  });

  const saveCover = useSingleFlight(async ({ name }: { name: string }) => {
    const edits = addCover(view, { id, caregiverName: name, ...period });
    const times = formatTimeRange(period.start, period.end);
    if (await saveEdits(edits, { undoMessage: t('care.cover.saved', { name, times }) })) onClose();
  });
  const submitName = handleSubmit(saveCover);

  return (
    <Sheet
      title={t('conflicts.addCover')}
      subtitle={capitalise(formatDate(period.date))}
      onClose={onClose}
      footer={<Button size="large" label={t('care.cover.save')} onPress={submitName} />}
    >
      <HouseholdTimeGroup>
        <PeriodRows period={period} onChange={(times) => setPeriod({ ...period, ...times })} />
      </HouseholdTimeGroup>
      <FormTextField
        control={control}
        name="name"
        label={t('care.cover.name')}
        placeholder={t('care.caregiverWindow.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <RecentCaregiverChips onSelect={(name) => saveCover({ name })} />
    </Sheet>
  );
}
