import type {
  Assignment,
  CalendarEvent,
  CaregiverWindow,
  CareNeed,
  ConflictRow,
  Household,
  Member,
  Pattern,
  ShiftType,
  User,
} from './rows';

/** Rows by id, without tombstones. */
export type Table<Row> = ReadonlyMap<string, Row>;

/**
 * What the screens show: the confirmed rows overlaid with the pending changes. It is immutable,
 * and a table or row that an update does not touch keeps its identity, so it can be a cache key.
 */
export interface HouseholdView {
  user: User;
  household: Household;
  /** The viewer first, then the partner if there is one. */
  members: readonly Member[];
  shiftTypes: Table<ShiftType>;
  patterns: Table<Pattern>;
  assignments: Table<Assignment>;
  events: Table<CalendarEvent>;
  careNeeds: Table<CareNeed>;
  caregiverWindows: Table<CaregiverWindow>;
  /** The server's conflict rows, which supply only the acknowledged state. */
  conflicts: Table<ConflictRow>;
}

/** The part of a view that the scheduling rules read. The order of its members is irrelevant. */
export interface Schedule extends Pick<
  HouseholdView,
  'members' | 'shiftTypes' | 'assignments' | 'events' | 'careNeeds' | 'caregiverWindows'
> {
  household: Pick<Household, 'timeZone'>;
}

export function createTable<Row extends { id: string }>(rows: readonly Row[]): Table<Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function getPartner({ user, members }: HouseholdView): Member | null {
  return members.find((member) => member.id !== user.id) ?? null;
}
