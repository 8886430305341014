import { ANA_LATE, buildCareNeed, buildShift, createId } from '@/dev/factories';

import { createCouple, saveRows, type TestMember } from './members';

/** Assigns `member` a "Late" shift, 14:00–22:00, on `date`. */
export async function saveLateShift(member: TestMember, date: string): Promise<void> {
  const late = { ...ANA_LATE, id: createId(), ownerId: member.id };
  await saveRows(member, { shiftTypes: [late], assignments: [buildShift(late, date)] });
}

/** Returns a couple who both work through "After school", 15:00–20:00, on the weekday `date`. */
export async function createCoupleWithGap(date: string) {
  const { ana, luis } = await createCouple();
  await saveRows(ana, { careNeeds: [buildCareNeed()] });
  await saveLateShift(ana, date);
  await saveLateShift(luis, date);
  return { ana, luis };
}
