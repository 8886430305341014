import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button, Chip, Field, Row, Sheet } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { useWindowLimitCheck } from '@/hooks/useWindowLimitCheck';
import { addCover, getCoverPeriod } from '@/lib/domain/commands/care';
import { listRecentCaregiverNames } from '@/lib/domain/queries/care';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import { capitalise } from '@/lib/formatting/createFormatter';
import { createWindowNameSchema } from '@/lib/forms/careWindowForm';

import { PeriodFields } from './PeriodFields';

interface AddCoverSheetProps {
  conflict: Conflict;
  onClose: () => void;
}

/** Covers a gap with a one-day caregiver window. One tap on a recent name saves it. */
export function AddCoverSheet({ conflict, onClose }: AddCoverSheetProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const { adapters } = useServices();
  const { formatDate, formatTimeRange } = useFormatter();
  const saveEdits = useSaveEdits();
  const checkLimit = useWindowLimitCheck('caregiverWindow');
  const [id] = useState(() => adapters.generateId());
  const [period, setPeriod] = useState(() => getCoverPeriod(view, conflict));
  const recentNames = listRecentCaregiverNames(view);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createWindowNameSchema(t, 'caregiverWindow') })),
    defaultValues: { name: '' },
  });

  async function saveCover({ name }: { name: string }): Promise<void> {
    if (!checkLimit()) return;
    const undoMessage = t('care.cover.saved', {
      name,
      times: formatTimeRange(period.start, period.end),
    });
    if (await saveEdits(addCover(view, { id, caregiverName: name, ...period }), { undoMessage }))
      onClose();
  }

  return (
    <Sheet
      title={t('conflicts.addCover')}
      subtitle={capitalise(formatDate(period.date))}
      onClose={onClose}
      footer={
        <Button size="large" label={t('care.cover.save')} onPress={handleSubmit(saveCover)} />
      }
    >
      <PeriodFields {...period} onChange={(name, time) => setPeriod({ ...period, [name]: time })} />
      {recentNames.length > 0 && (
        <Field label={t('care.cover.recent')}>
          <Row wraps>
            {recentNames.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={t('care.cover.withName', { name })}
                onPress={() => saveCover({ name })}
              />
            ))}
          </Row>
        </Field>
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('care.cover.name')}
        placeholder={t('care.caregiverWindow.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={handleSubmit(saveCover)}
      />
    </Sheet>
  );
}
