import { createTable, type HouseholdView, type Table } from '@/lib/domain/householdView';
import { type Instant, toInstant } from '@/lib/domain/zones';

import { ANA, buildHousehold, buildUser, LUIS, TIME_ZONE } from './rows';

/** The fields of a view, with each table as a list. */
export type ViewRows = {
  [Key in keyof HouseholdView]?: HouseholdView[Key] extends Table<infer Row>
    ? readonly Row[]
    : HouseholdView[Key];
};

/** Ana's view of her household with Luis. The viewer is the first of `rows.members`. */
export function buildView(rows: ViewRows = {}): HouseholdView {
  const { members = [ANA, LUIS] } = rows;
  return {
    user: rows.user ?? buildUser(members[0]),
    household: rows.household ?? buildHousehold({ memberIds: members.map(({ id }) => id) }),
    members,
    shiftTypes: createTable(rows.shiftTypes ?? []),
    patterns: createTable(rows.patterns ?? []),
    assignments: createTable(rows.assignments ?? []),
    events: createTable(rows.events ?? []),
    careNeeds: createTable(rows.careNeeds ?? []),
    caregiverWindows: createTable(rows.caregiverWindows ?? []),
    conflicts: createTable(rows.conflicts ?? []),
  };
}

/** Parses a Madrid time written as `2027-03-03 15:00`. */
export function parseLocal(dateTime: string): Instant {
  return toInstant(dateTime.slice(0, 10), dateTime.slice(11), TIME_ZONE);
}
