import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useDeferredValue,
  useMemo,
} from 'react';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { type PatternPreview, previewPattern } from '@/lib/domain/commands/patterns';
import { isApplicable, type PatternDraft } from '@/lib/forms/patternDraft';
import { type PatternIdentity, toPatternApplication } from '@/lib/forms/patternForm';

/** A preview stores nothing and does not depend on these fields. */
const PREVIEW_IDENTITY: PatternIdentity = { id: 'preview', name: '', createdAt: '' };

const PatternPreviewContext = createContext<PatternPreview | null>(null);

/** Computes the preview after a tap has been painted, and then re-renders only its readers. */
export function PatternPreviewProvider({
  draft,
  children,
}: PropsWithChildren<{ draft: PatternDraft }>): ReactElement {
  const view = useDeferredValue(useHouseholdView());
  const deferredDraft = useDeferredValue(draft);
  const preview = useMemo(
    () =>
      isApplicable(deferredDraft)
        ? previewPattern(view, toPatternApplication(view, deferredDraft, PREVIEW_IDENTITY))
        : null,
    [view, deferredDraft],
  );
  return <PatternPreviewContext value={preview}>{children}</PatternPreviewContext>;
}

/** Returns null while the draft cannot be applied. */
export function usePatternPreview(): PatternPreview | null {
  return use(PatternPreviewContext);
}
