import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddCoverSheet } from '@/components/care/AddCoverSheet';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ConflictPermissionOffer } from '@/components/notifications/ConflictPermissionOffer';
import { Screen, SegmentedControl, TitleBar } from '@/components/ui';
import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';
import { useUpcomingConflicts } from '@/hooks/useUpcomingConflicts';
import type { Conflict } from '@/lib/domain/queries/conflicts';

import { ConflictList } from './ConflictList';
import { type ConflictFilter, NoConflictsMessage } from './NoConflictsMessage';

const FILTERS: readonly ConflictFilter[] = ['open', 'acknowledged'];

export function ConflictsScreen(): ReactElement {
  const { t } = useTranslation();
  const conflicts = useUpcomingConflicts();
  const [filter, setFilter] = useState<ConflictFilter>('open');
  const [gapToCover, setGapToCover] = useState<Conflict | null>(null);

  const conflictsByFilter = useMemo(
    () => ({
      open: conflicts.filter(({ isAcknowledged }) => !isAcknowledged),
      acknowledged: conflicts.filter(({ isAcknowledged }) => isAcknowledged),
    }),
    [conflicts],
  );
  const openCount = conflictsByFilter.open.length;
  const tagline =
    openCount > 0
      ? t('conflicts.tagline', { count: openCount, days: CONFLICT_HORIZON_DAYS })
      : t('conflicts.taglineNone');

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TitleBar title={t('conflicts.title')} tagline={tagline} />
          <SegmentedControl
            label={t('conflicts.filter.label')}
            options={FILTERS.map((value) => ({ value, label: t(`conflicts.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <OfflineBanner />
        </>
      }
    >
      <ConflictList
        key={filter}
        conflicts={conflictsByFilter[filter]}
        onAddCover={setGapToCover}
        header={filter === 'open' && openCount > 0 ? <ConflictPermissionOffer /> : null}
        emptyState={
          <NoConflictsMessage
            filter={filter}
            acknowledgedCount={conflictsByFilter.acknowledged.length}
            onChangeFilter={setFilter}
          />
        }
      />
      {gapToCover && <AddCoverSheet conflict={gapToCover} onClose={() => setGapToCover(null)} />}
    </Screen>
  );
}
