import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { Notice } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useFormValues } from '@/hooks/useFormValues';
import { useNewId } from '@/hooks/useNewId';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { deleteShiftType } from '@/lib/domain/commands/shiftTypes';
import type { Draft } from '@/lib/domain/edits';
import { countChangedDays } from '@/lib/domain/queries/shiftTypeChanges';
import { getShiftTypeUsage, listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';
import type { ShiftType } from '@/lib/domain/rows';
import { describeShiftTypeDeletion } from '@/lib/formatting/describeShiftTypeDeletion';
import {
  createShiftTypeSchema,
  createShiftTypeValues,
  type ShiftTypeValues,
  toShiftTypeFields,
  toShiftTypeValues,
} from '@/lib/forms/shiftTypeForm';

import { ShiftAppearanceFields } from './ShiftAppearanceFields';
import { ShiftTimeFields } from './ShiftTimeFields';
import { TravelAndSleepFields } from './TravelAndSleepFields';

export function ShiftTypeEditor({ savedType }: { savedType?: ShiftType }): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const saveEdits = useSaveEdits();
  const { askConfirmation } = useDialogs();
  const newId = useNewId();
  const id = savedType?.id ?? newId;
  const otherTypes = listOwnShiftTypes(view).filter((shiftType) => shiftType.id !== id);

  const form = useForm({
    resolver: zodResolver(createShiftTypeSchema(t)),
    defaultValues: savedType ? toShiftTypeValues(savedType) : createShiftTypeValues(otherTypes),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [values, changeValues] = useFormValues(form, 'secondPeriod');
  const exitEditor = useEditorExit(isDirty);
  const changedDayCount = countChangedDays(view, toRow(values));

  function toRow(rowValues: ShiftTypeValues): Draft<ShiftType> {
    const owner = { householdId: view.household.id, ownerId: view.user.id };
    return { id, ...owner, ...toShiftTypeFields(rowValues) };
  }

  async function saveValues(validValues: ShiftTypeValues): Promise<void> {
    const row = toRow(validValues);
    if (await saveEdits([{ entity: 'shiftType', op: 'upsert', row }])) exitEditor();
  }

  async function deleteSavedType({ name }: ShiftType): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('shifts.deletion.title', { name }),
      message: describeShiftTypeDeletion(t, getShiftTypeUsage(view, id)),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const undoMessage = t('shifts.deletion.done', { name });
    if (await saveEdits((latest) => deleteShiftType(latest, id), { undoMessage })) exitEditor();
  }

  return (
    <EditorScreen
      title={t(savedType ? 'shifts.editor.editTitle' : 'shifts.editor.newTitle')}
      onSave={form.handleSubmit(saveValues)}
      isSaving={isSubmitting}
      footer={
        changedDayCount > 0 && (
          <Notice
            icon={CalendarClock}
            text={t('shifts.editor.changedDays', { count: changedDayCount })}
          />
        )
      }
    >
      <ShiftAppearanceFields
        control={form.control}
        values={values}
        otherTypes={otherTypes}
        isNew={!savedType}
        onChange={changeValues}
      />
      <ShiftTimeFields
        values={values}
        error={errors.secondPeriod?.message}
        onChange={changeValues}
      />
      {!values.isDayOff && <TravelAndSleepFields values={values} onChange={changeValues} />}
      {savedType && (
        <DeleteButton
          label={t('shifts.deletion.action')}
          onDelete={() => deleteSavedType(savedType)}
        />
      )}
    </EditorScreen>
  );
}
