import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { Button, Notice } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useEditorExit } from '@/hooks/useEditorExit';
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
  const { adapters } = useServices();
  const saveEdits = useSaveEdits();
  const { askConfirmation } = useDialogs();
  const [id] = useState(() => savedType?.id ?? adapters.generateId());
  const otherTypes = listOwnShiftTypes(view).filter((shiftType) => shiftType.id !== id);

  const form = useForm({
    resolver: zodResolver(createShiftTypeSchema(t)),
    defaultValues: savedType ? toShiftTypeValues(savedType) : createShiftTypeValues(otherTypes),
  });
  const { control, formState } = form;
  const exitEditor = useEditorExit(formState.isDirty);
  const editedType = useWatch({ control, compute: toRow });
  const changedDayCount = countChangedDays(view, editedType);

  function toRow(values: ShiftTypeValues): Draft<ShiftType> {
    const owner = { householdId: view.household.id, ownerId: view.user.id };
    return { id, ...owner, ...toShiftTypeFields(values) };
  }

  async function saveShiftType(values: ShiftTypeValues): Promise<void> {
    if (otherTypes.length >= LIMITS.shiftTypeCount) {
      adapters.showToast({ text: t('shifts.errors.limit', { count: LIMITS.shiftTypeCount }) });
      return;
    }
    if (await saveEdits([{ entity: 'shiftType', op: 'upsert', row: toRow(values) }])) exitEditor();
  }

  async function confirmDeletion({ name }: ShiftType): Promise<void> {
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
      onSave={form.handleSubmit(saveShiftType)}
      isSaving={formState.isSubmitting}
      footer={
        changedDayCount > 0 && (
          <Notice
            icon={CalendarClock}
            text={t('shifts.editor.changedDays', { count: changedDayCount })}
          />
        )
      }
    >
      <ShiftAppearanceFields form={form} otherTypes={otherTypes} isNew={!savedType} />
      <ShiftTimeFields form={form} />
      {!editedType.isDayOff && <TravelAndSleepFields control={control} shiftType={editedType} />}
      {savedType && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('shifts.deletion.action')}
          onPress={() => confirmDeletion(savedType)}
        />
      )}
    </EditorScreen>
  );
}
