import isDeepEqual from 'fast-deep-equal';

import { applyEdits } from './applyEdits';
import { canEditEvent } from './commands/events';
import { type Edit, TABLE_NAME_BY_ENTITY } from './edits';
import { mergeExcludedDates } from './excludedDates';
import type { HouseholdView } from './householdView';

/** An upsert of a row that the partner may edit too. */
type SharedUpsert = Extract<Edit, { op: 'upsert'; row: { excludedDates: unknown } }>;

function invertEdit(view: HouseholdView, edit: Edit): Edit[] {
  switch (edit.entity) {
    case 'profile':
      return [{ ...edit, row: view.user }];
    case 'household':
      return [{ ...edit, row: view.household }];
    case 'conflict': {
      const wasAcknowledged = view.conflicts.get(edit.row.id)?.state === 'acknowledged';
      return [{ ...edit, row: { ...edit.row, state: wasAcknowledged ? 'acknowledged' : 'open' } }];
    }
    default: {
      const { entity } = edit;
      const id = edit.op === 'delete' ? edit.id : edit.row.id;
      const row = view[TABLE_NAME_BY_ENTITY[entity]].get(id);
      // TypeScript cannot correlate `entity` with the table that it selects.
      if (row) return [{ entity, op: 'upsert', row } as Edit];
      return edit.op === 'upsert' ? [{ entity, op: 'delete', id }] : [];
    }
  }
}

/**
 * Returns the edits that undo `edits`, given the `view` from before them. They run in reverse
 * order, so a restored row precedes the rows that refer to it.
 */
export function invertEdits(view: HouseholdView, edits: readonly Edit[]): Edit[] {
  return edits.flatMap((edit) => invertEdit(view, edit)).reverse();
}

function isSharedUpsert(edit: Edit): edit is SharedUpsert {
  return edit.op === 'upsert' && 'excludedDates' in edit.row;
}

function pickChangedFields(row: object, baseRow: Record<string, unknown>): object {
  return Object.fromEntries(
    Object.entries(row).filter(([name, value]) => !isDeepEqual(value, baseRow[name])),
  );
}

/** Rewrites `upsert`, which was built for `baseView`, to keep what has changed in `latestView`. */
function rebaseUpsert(
  upsert: SharedUpsert,
  baseView: HouseholdView,
  latestView: HouseholdView,
): Edit[] {
  const { entity, row } = upsert;
  const tableName = TABLE_NAME_BY_ENTITY[entity];
  const baseRow = baseView[tableName].get(row.id);
  const latestRow = latestView[tableName].get(row.id);
  if (!baseRow && !latestRow) return [upsert];
  // The partner has deleted the row, or their edit has superseded its deletion.
  if (!baseRow || !latestRow) return [];
  if ('ownerId' in latestRow && !canEditEvent(latestView, latestRow)) return [];

  const excludedDates = mergeExcludedDates(
    latestRow.excludedDates,
    baseRow.excludedDates,
    row.excludedDates,
  );
  const rebasedRow = { ...latestRow, ...pickChangedFields(row, baseRow), excludedDates };
  return [{ ...upsert, row: rebasedRow } as Edit];
}

/**
 * Returns a function that builds the undo of `edits` from a later view, and keeps what the partner
 * has changed meanwhile. `view` is from before `edits`.
 */
export function planUndo(
  view: HouseholdView,
  edits: readonly Edit[],
): (latestView: HouseholdView) => Edit[] {
  return (latestView) => {
    const editedView = applyEdits(view, edits);
    return invertEdits(view, edits).flatMap((edit) =>
      isSharedUpsert(edit) ? rebaseUpsert(edit, editedView, latestView) : [edit],
    );
  };
}
