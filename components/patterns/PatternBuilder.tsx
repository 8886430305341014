import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useEditorExit } from '@/hooks/useEditorExit';
import { usePatternActions } from '@/hooks/usePatternActions';
import { usePatternPreview } from '@/hooks/usePatternPreview';
import type { PatternApplication } from '@/lib/domain/commands/patterns';
import type { LocalDate, Pattern } from '@/lib/domain/rows';
import { toIsoInstant } from '@/lib/domain/zones';
import {
  changeSteps,
  createPatternDraft,
  isApplicable,
  type PatternTemplate,
  selectStartStep,
  selectTemplate,
} from '@/lib/forms/patternDraft';
import {
  createPatternSchema,
  findRepeatedPattern,
  getUneditedTemplate,
  listAvailableTypes,
  listStepTypes,
  suggestPatternName,
  toPatternApplication,
} from '@/lib/forms/patternForm';
import { listPatternTemplates } from '@/lib/forms/patternTemplates';

import { ApplyFooter } from './ApplyFooter';
import { CycleDayPicker } from './CycleDayPicker';
import { PatternPreviewCard } from './PatternPreviewCard';
import { PatternRangeFields } from './PatternRangeFields';
import { SequenceEditor } from './SequenceEditor';
import { TemplateHours } from './TemplateHours';
import { TemplatePicker } from './TemplatePicker';

interface PatternBuilderProps {
  savedPattern?: Pattern;
  /** The preset that a new pattern starts from. */
  presetId?: string;
  startDate: LocalDate;
}

export function PatternBuilder({
  savedPattern,
  presetId,
  startDate,
}: PatternBuilderProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const { adapters } = useServices();
  const actions = usePatternActions();

  const templates = useMemo(
    () => listPatternTemplates(t, view, () => adapters.generateId()),
    [t, view, adapters],
  );
  const [initialDraft] = useState(() => {
    const initialTemplate = templates.find(({ id }) => id === (savedPattern?.id ?? presetId));
    return createPatternDraft(startDate, initialTemplate);
  });
  const [draft, setDraft] = useState(initialDraft);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPatternSchema(t)),
    defaultValues: { name: savedPattern?.name ?? '' },
  });
  const exitEditor = useEditorExit(formState.isDirty || !isDeepEqual(draft, initialDraft));
  const preview = usePatternPreview(draft);

  const { steps, template } = draft;
  const uneditedTemplate = getUneditedTemplate(draft);
  const stepTypes = listStepTypes(view, draft);
  const suggestedName =
    (savedPattern ?? findRepeatedPattern(view, draft, ''))?.name ?? suggestPatternName(t, draft);

  const loadTemplate = useCallback(
    (selected: PatternTemplate) => setDraft((current) => selectTemplate(current, selected)),
    [],
  );
  const selectCycleDay = useCallback(
    (index: number) => setDraft((current) => selectStartStep(current, index)),
    [],
  );

  function createSubmitHandler(
    action: (application: PatternApplication) => Promise<boolean>,
  ): () => void {
    return handleSubmit(async ({ name }) => {
      const { id, createdAt } = savedPattern ??
        findRepeatedPattern(view, draft, name) ?? {
          id: adapters.generateId(),
          createdAt: toIsoInstant(adapters.clock.now()),
        };
      const identity = { id, createdAt, name: name || suggestedName };
      if (await action(toPatternApplication(view, draft, identity))) exitEditor();
    });
  }

  async function deletePattern(pattern: Pattern): Promise<void> {
    if (await actions.deletePattern(pattern)) exitEditor();
  }

  return (
    <EditorScreen
      title={savedPattern?.name ?? t('patterns.builderTitle')}
      footer={
        <ApplyFooter
          preview={preview}
          isDisabled={!isApplicable(draft) || formState.isSubmitting}
          onApply={createSubmitHandler(actions.applyPattern)}
        />
      }
    >
      {!savedPattern && (
        <TemplatePicker
          templates={templates}
          selectedId={uneditedTemplate?.id}
          onSelect={loadTemplate}
        />
      )}
      <SequenceEditor
        key={template?.id}
        stepTypes={stepTypes}
        shiftTypes={listAvailableTypes(view, draft)}
        onChange={(changedSteps) => setDraft(changeSteps(draft, changedSteps))}
        canCreateType={!uneditedTemplate}
      />
      {steps.length > 1 && (
        <CycleDayPicker
          stepTypes={stepTypes}
          date={draft.range.from}
          selectedIndex={draft.startStep}
          onSelect={selectCycleDay}
        />
      )}
      {template && !savedPattern && <TemplateHours stepTypes={stepTypes} />}
      <PatternRangeFields draft={draft} onChange={setDraft} />
      {preview && <PatternPreviewCard preview={preview} />}
      {steps.length > 0 && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('patterns.name')}
            placeholder={suggestedName}
            returnKeyType="done"
          />
          <Button
            variant="secondary"
            icon={Bookmark}
            label={t('patterns.saveOnly')}
            onPress={createSubmitHandler(actions.savePattern)}
            isDisabled={formState.isSubmitting}
          />
        </>
      )}
      {savedPattern && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('patterns.deletion.action')}
          onPress={() => deletePattern(savedPattern)}
        />
      )}
    </EditorScreen>
  );
}
