import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useNewId } from '@/hooks/useNewId';
import { usePatternActions } from '@/hooks/usePatternActions';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { LocalDate, Pattern } from '@/lib/domain/rows';
import { toIsoInstant } from '@/lib/domain/zones';
import {
  changeSteps,
  createPatternDraft,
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
  type PatternIdentity,
  suggestPatternName,
  toPatternApplication,
} from '@/lib/forms/patternForm';
import { listPatternTemplates } from '@/lib/forms/patternTemplates';

import { ApplyFooter } from './ApplyFooter';
import { CycleDayPicker } from './CycleDayPicker';
import { PatternPreviewCard } from './PatternPreviewCard';
import { PatternPreviewProvider } from './PatternPreviewContext';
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
  const newId = useNewId();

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

  function getIdentity(name: string): PatternIdentity {
    const newPattern = { id: newId, createdAt: toIsoInstant(adapters.clock.now()) };
    const { id, createdAt } = savedPattern ?? findRepeatedPattern(view, draft, name) ?? newPattern;
    return { id, createdAt, name: name || suggestedName };
  }

  const submitPattern = useSingleFlight(async (actionName: 'applyPattern' | 'savePattern') => {
    await handleSubmit(async ({ name }) => {
      const application = toPatternApplication(view, draft, getIdentity(name));
      if (await actions[actionName](application)) exitEditor();
    })();
  });

  async function deleteSavedPattern(pattern: Pattern): Promise<void> {
    if (await actions.deletePattern(pattern)) exitEditor();
  }

  return (
    <PatternPreviewProvider draft={draft}>
      <EditorScreen
        title={savedPattern?.name ?? t('patterns.builderTitle')}
        footer={
          <ApplyFooter
            draft={draft}
            isSubmitting={formState.isSubmitting}
            onApply={() => submitPattern('applyPattern')}
          />
        }
      >
        {!savedPattern && (
          <TemplatePicker
            templates={templates}
            selectedId={uneditedTemplate?.id}
            hasCustomSequence={steps.length > 0 && !uneditedTemplate}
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
        <PatternPreviewCard />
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
              onPress={() => submitPattern('savePattern')}
              isDisabled={formState.isSubmitting}
            />
          </>
        )}
        {savedPattern && (
          <DeleteButton
            label={t('patterns.deletion.action')}
            onDelete={() => deleteSavedPattern(savedPattern)}
          />
        )}
      </EditorScreen>
    </PatternPreviewProvider>
  );
}
