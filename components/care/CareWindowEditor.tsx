import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { Button } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useToday } from '@/hooks/useNow';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { useWindowLimitCheck } from '@/hooks/useWindowLimitCheck';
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

interface CareWindowEditorProps {
  entity: WindowEntity;
  /** The row to edit. Without it the editor creates one, starting from `presetValues`. */
  savedId?: string;
  presetValues?: Partial<CareWindowValues>;
}

export function CareWindowEditor({
  entity,
  savedId,
  presetValues,
}: CareWindowEditorProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const today = useToday();
  const { adapters } = useServices();
  const saveEdits = useSaveEdits();
  const checkLimit = useWindowLimitCheck(entity);
  const [id] = useState(() => savedId ?? adapters.generateId());
  const currentWindow = findWindow(view, entity, id);
  // Read once, so that the editor outlives the deletion of its row.
  const [openedWindow] = useState(currentWindow);
  const excludedDates = currentWindow?.excludedDates ?? [];

  const form = useForm({
    resolver: zodResolver(createCareWindowSchema(t, entity)),
    defaultValues: openedWindow
      ? toCareWindowValues(openedWindow, today)
      : { ...createCareWindowValues(today), ...presetValues },
  });
  const exitEditor = useEditorExit(form.formState.isDirty);

  async function saveValues(values: CareWindowValues): Promise<void> {
    if (!currentWindow && !checkLimit()) return;
    const window = { id, name: values.name, ...toWindowFields(values, excludedDates) };
    if (await saveEdits(saveWindow(view, entity, window))) exitEditor();
  }

  async function deleteWithUndo(window: CareWindow): Promise<void> {
    const undoMessage = t('care.deleted', { name: getWindowName(window) });
    if (await saveEdits(deleteWindow(window), { undoMessage })) exitEditor();
  }

  if (savedId !== undefined && !openedWindow) return <NotFoundScreen />;

  return (
    <EditorScreen
      title={t(`care.${entity}.${openedWindow ? 'editTitle' : 'newTitle'}`)}
      onSave={form.handleSubmit(saveValues)}
      isSaving={form.formState.isSubmitting}
    >
      <CareWindowFields
        form={form}
        entity={entity}
        isNew={!openedWindow}
        excludedDates={excludedDates}
      />
      {openedWindow && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t(`care.${entity}.delete`)}
          onPress={() => deleteWithUndo(openedWindow)}
        />
      )}
    </EditorScreen>
  );
}
