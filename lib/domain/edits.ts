import type {
  Assignment,
  CalendarEvent,
  CaregiverWindow,
  CareNeed,
  ConflictRow,
  Household,
  Pattern,
  ShiftType,
  User,
} from './rows';

export interface RowByEntity {
  profile: User;
  household: Household;
  shiftType: ShiftType;
  pattern: Pattern;
  assignment: Assignment;
  event: CalendarEvent;
  careNeed: CareNeed;
  caregiverWindow: CaregiverWindow;
  conflict: ConflictRow;
}

export type Entity = keyof RowByEntity;
type DeletableEntity = Exclude<Entity, 'profile' | 'household' | 'conflict'>;

/** The table of `HouseholdView` that holds each entity. */
export const TABLE_NAME_BY_ENTITY = {
  shiftType: 'shiftTypes',
  pattern: 'patterns',
  assignment: 'assignments',
  event: 'events',
  careNeed: 'careNeeds',
  caregiverWindow: 'caregiverWindows',
  conflict: 'conflicts',
} as const;

export type TableEntity = keyof typeof TABLE_NAME_BY_ENTITY;

/** A row without the fields that committing an edit fills in. */
export type Draft<Row> = Omit<Row, 'updatedAt' | 'deleted'>;

type UpsertEdit = {
  [Name in Entity]: { entity: Name; op: 'upsert'; row: Draft<RowByEntity[Name]> };
}[Entity];

interface DeleteEdit {
  entity: DeletableEntity;
  op: 'delete';
  id: string;
}

/** One write that a user asked for. Domain functions build edits; `commitEdits` queues them. */
export type Edit = UpsertEdit | DeleteEdit;
