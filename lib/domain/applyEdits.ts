import type { Draft, Edit, Entity, RowByEntity } from './edits';
import type { HouseholdView, Table } from './householdView';

/** The commit stamps `updatedAt`; no rule reads it. */
const UNCOMMITTED_FIELDS = { updatedAt: '1970-01-01T00:00:00Z', deleted: false };

type UpsertOf<Name extends Entity> = { entity: Name; op: 'upsert'; row: Draft<RowByEntity[Name]> };
type UncommittedRow<Name extends Entity> = Draft<RowByEntity[Name]> & typeof UNCOMMITTED_FIELDS;

function isUpsertOf<Name extends Entity>(entity: Name, edit: Edit): edit is Edit & UpsertOf<Name> {
  return edit.entity === entity && edit.op === 'upsert';
}

function findLastUpsert<Name extends Entity>(
  entity: Name,
  edits: readonly Edit[],
): Draft<RowByEntity[Name]> | undefined {
  const upserts: UpsertOf<Name>[] = edits.filter((edit) => isUpsertOf(entity, edit));
  return upserts.at(-1)?.row;
}

function applyToTable<Name extends Entity>(
  entity: Name,
  table: Table<UncommittedRow<Name>>,
  edits: readonly Edit[],
): Table<UncommittedRow<Name>> {
  const tableEdits = edits.filter((edit) => edit.entity === entity);
  if (tableEdits.length === 0) return table;
  const rows = new Map(table);
  for (const edit of tableEdits) {
    if (edit.op === 'delete') rows.delete(edit.id);
    else if (isUpsertOf(entity, edit))
      rows.set(edit.row.id, { ...edit.row, ...UNCOMMITTED_FIELDS });
  }
  return rows;
}

/** Returns the view as it would be after `edits`, for previews. Nothing is stored. */
export function applyEdits(view: HouseholdView, edits: readonly Edit[]): HouseholdView {
  const profile = findLastUpsert('profile', edits);
  const household = findLastUpsert('household', edits);
  return {
    user: profile ? { ...view.user, ...profile } : view.user,
    household: household ? { ...view.household, ...household } : view.household,
    members: profile
      ? view.members.map((member) => (member.id === profile.id ? profile : member))
      : view.members,
    shiftTypes: applyToTable('shiftType', view.shiftTypes, edits),
    patterns: applyToTable('pattern', view.patterns, edits),
    assignments: applyToTable('assignment', view.assignments, edits),
    events: applyToTable('event', view.events, edits),
    careNeeds: applyToTable('careNeed', view.careNeeds, edits),
    caregiverWindows: applyToTable('caregiverWindow', view.caregiverWindows, edits),
    conflicts: applyToTable('conflict', view.conflicts, edits),
  };
}
