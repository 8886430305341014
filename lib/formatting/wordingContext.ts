import type { TFunction } from 'i18next';

import type { HouseholdView } from '@/lib/domain/householdView';

import type { Formatter } from './createFormatter';

/** What a sentence about the schedule needs. Times are shown in the zone of `view.user`. */
export interface WordingContext {
  view: HouseholdView;
  t: TFunction;
  formatter: Formatter;
}
