/** Turns edits into the changes that the queue stores and the server receives. */
import type { PendingChange } from '@/lib/api/types';
import { type Edit, TABLE_NAME_BY_ENTITY } from '@/lib/domain/edits';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { IsoInstant, LocalDate } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';
import { pendingChangeSchema } from '@/lib/storage/rowSchemas';

interface ChangeContext {
  view: HouseholdView;
  now: Instant;
  /** The replica's cursor, which is no earlier than any row or tombstone that it covers. */
  cursor: IsoInstant;
  generateId(): string;
}

function findReplacedRow(view: HouseholdView, edit: Edit) {
  if (edit.entity === 'profile') return view.user;
  if (edit.entity === 'household') return view.household;
  return view[TABLE_NAME_BY_ENTITY[edit.entity]].get(edit.op === 'upsert' ? edit.row.id : edit.id);
}

function getBaseExcludedDates(view: HouseholdView, edit: Edit): LocalDate[] | undefined {
  const replacedRow = findReplacedRow(view, edit);
  return replacedRow && 'excludedDates' in replacedRow ? replacedRow.excludedDates : undefined;
}

/**
 * Returns one `updatedAt` for all of `edits`. Even on a slow clock, it is later than the rows that
 * they replace, the tombstones behind the cursor and `lastQueuedChange`.
 */
function chooseUpdatedAt(
  edits: readonly Edit[],
  lastQueuedChange: PendingChange | undefined,
  { view, now, cursor }: ChangeContext,
): IsoInstant {
  const earlierRows = [
    lastQueuedChange?.payload,
    ...edits.map((edit) => findReplacedRow(view, edit)),
  ];
  const latestKnownWrite = earlierRows.reduce(
    (latest, row) => (row ? Math.max(latest, Date.parse(row.updatedAt)) : latest),
    Date.parse(cursor),
  );
  return new Date(Math.max(now, latestKnownWrite + 1)).toISOString();
}

export function buildChanges(
  edits: readonly Edit[],
  lastQueuedChange: PendingChange | undefined,
  context: ChangeContext,
): PendingChange[] {
  const updatedAt = chooseUpdatedAt(edits, lastQueuedChange, context);
  const createdAt = new Date(context.now).toISOString();
  return edits.map((edit) =>
    // Parsing drops the fields that a payload does not have, and ensures that it can be read back.
    pendingChangeSchema.parse({
      id: context.generateId(),
      entity: edit.entity,
      op: edit.op,
      createdAt,
      payload: {
        ...(edit.op === 'upsert' ? edit.row : { id: edit.id }),
        updatedAt,
        deleted: false,
      },
      baseExcludedDates: getBaseExcludedDates(context.view, edit),
    }),
  );
}
