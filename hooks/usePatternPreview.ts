import { useDeferredValue, useMemo } from 'react';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { type PatternPreview, previewPattern } from '@/lib/domain/commands/patterns';
import { isApplicable, type PatternDraft } from '@/lib/forms/patternDraft';
import { type PatternIdentity, toPatternApplication } from '@/lib/forms/patternForm';

/** A preview stores nothing and does not depend on these fields. */
const PREVIEW_IDENTITY: PatternIdentity = { id: 'preview', name: '', createdAt: '' };

/** Returns null for an incomplete draft. Detection is deferred, so a tap is painted before it. */
export function usePatternPreview(draft: PatternDraft): PatternPreview | null {
  const view = useHouseholdView();
  const deferredDraft = useDeferredValue(draft);
  return useMemo(
    () =>
      isApplicable(deferredDraft)
        ? previewPattern(view, toPatternApplication(view, deferredDraft, PREVIEW_IDENTITY))
        : null,
    [view, deferredDraft],
  );
}
