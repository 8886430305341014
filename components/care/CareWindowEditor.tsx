import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useFormValues } from '@/hooks/useFormValues';
import { useNewId } from '@/hooks/useNewId';
import { useToday } from '@/hooks/useNow';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import {
  type CareWindow,
  findWindow,
  getWindowName,
  type WindowEntity,
} from '@/lib/domain/careWindows';
import { deleteWindow, saveWindow } from '@/lib/domain/commands/care';
import {
  type CareWindowValues,
  createCareWindowSchema,
  createCareWindowValues,
  toCareWindowValues,
  toWindowFields,
} from '@/lib/forms/careWindowForm';

import { CareWindowFields } from './CareWindowFields';
import { RecentCaregiverChips } from './RecentCaregiverChips';
import { StartingPointChips } from './StartingPointChips';

interface CareWindowEditorProps {
  entity: WindowEntity;
  /** The row to edit. Without it the editor creates one, starting from `presetValues`. */
  savedWindow?: CareWindow;
  presetValues?: Partial<CareWindowValues>;
}

export function CareWindowEditor({
  entity,
  savedWindow,
  presetValues,
}: CareWindowEditorProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const newId = useNewId();
  const id = savedWindow?.id ?? newId;
  // The partner may skip a date while the editor is open.
  const excludedDates = findWindow(view, entity, id)?.excludedDates ?? [];

  const form = useForm({
    resolver: zodResolver(createCareWindowSchema(t, entity)),
    defaultValues: savedWindow
      ? toCareWindowValues(savedWindow, today)
      : { ...createCareWindowValues(today), ...presetValues },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [values, changeValues] = useFormValues(form, 'endDate');
  const exitEditor = useEditorExit(isDirty);

  async function saveValues(validValues: CareWindowValues): Promise<void> {
    // Writing an unchanged form would revert the partner's edits since it opened.
    const isUnchanged = savedWindow !== undefined && !isDirty;
    const window = { id, name: validValues.name, ...toWindowFields(validValues, excludedDates) };
    if (isUnchanged || (await saveEdits(saveWindow(view, entity, window)))) exitEditor();
  }

  async function deleteSavedWindow(window: CareWindow): Promise<void> {
    const undoMessage = t('care.deleted', { name: getWindowName(window) });
    if (await saveEdits(deleteWindow(window), { undoMessage })) exitEditor();
  }

  return (
    <EditorScreen
      title={t(`care.${entity}.${savedWindow ? 'editTitle' : 'newTitle'}`)}
      onSave={form.handleSubmit(saveValues)}
      isSaving={isSubmitting}
    >
      <FormTextField
        control={form.control}
        name="name"
        variant="title"
        label={t(`care.${entity}.name`)}
        isLabelHidden
        placeholder={t(`care.${entity}.namePlaceholder`)}
        returnKeyType="done"
      />
      {!savedWindow && entity === 'careNeed' && (
        <StartingPointChips name={values.name} onChange={changeValues} />
      )}
      {!savedWindow && entity === 'caregiverWindow' && (
        <RecentCaregiverChips
          selectedName={values.name}
          onSelect={(name) => changeValues({ name })}
        />
      )}
      <CareWindowFields
        values={values}
        errors={errors}
        excludedDates={excludedDates}
        onChange={changeValues}
      />
      {savedWindow && (
        <DeleteButton
          label={t(`care.${entity}.delete`)}
          onDelete={() => deleteSavedWindow(savedWindow)}
        />
      )}
    </EditorScreen>
  );
}
