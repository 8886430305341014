import { type RowByEntity, TABLE_NAME_BY_ENTITY, type TableEntity } from '@/lib/domain/edits';
import type { Table } from '@/lib/domain/householdView';

export type TableName = (typeof TABLE_NAME_BY_ENTITY)[TableEntity];
export type RowByTable = {
  [Name in TableEntity as (typeof TABLE_NAME_BY_ENTITY)[Name]]: RowByEntity[Name];
};
export type Tables = { [Name in TableName]: Table<RowByTable[Name]> };
export type RowLists = { [Name in TableName]: RowByTable[Name][] };

export const TABLE_NAMES = Object.values(TABLE_NAME_BY_ENTITY);

export function buildTables(
  buildTable: <Name extends TableName>(name: Name) => Table<RowByTable[Name]>,
): Tables {
  return {
    shiftTypes: buildTable('shiftTypes'),
    patterns: buildTable('patterns'),
    assignments: buildTable('assignments'),
    events: buildTable('events'),
    careNeeds: buildTable('careNeeds'),
    caregiverWindows: buildTable('caregiverWindows'),
    conflicts: buildTable('conflicts'),
  };
}
