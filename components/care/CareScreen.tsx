import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/feedback/EmptySection';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Card, IllustratedMessage, Screen, TitleBar } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useUpcomingConflicts } from '@/hooks/useUpcomingConflicts';

import { CareWindowSection } from './CareWindowSection';
import { StartingPointList } from './StartingPointList';
import { WINDOW_APPEARANCE } from './windowAppearance';

export function CareScreen(): ReactElement {
  const { t } = useTranslation();
  const hasCareNeeds = useHouseholdView().careNeeds.size > 0;
  const gaps = useUpcomingConflicts().filter(({ type }) => type === 'uncovered');
  const uncoveredDayCount = new Set(gaps.map(({ date }) => date)).size;
  const coverageText =
    uncoveredDayCount > 0
      ? t('care.tagline.gaps', { count: uncoveredDayCount })
      : t('care.tagline.noGaps');

  return (
    <Screen
      hasTabBar
      header={
        <>
          <TitleBar
            title={t('care.title')}
            tagline={hasCareNeeds ? coverageText : t('care.tagline.empty')}
          />
          <OfflineBanner />
        </>
      }
    >
      <CareWindowSection
        entity="careNeed"
        emptyContent={
          <>
            <Card>
              <IllustratedMessage
                {...WINDOW_APPEARANCE.careNeed}
                title={t('care.careNeed.emptyTitle')}
                message={t('care.careNeed.emptyMessage')}
              />
            </Card>
            <StartingPointList />
          </>
        }
      />
      <CareWindowSection
        entity="caregiverWindow"
        emptyContent={
          <EmptySection
            icon={WINDOW_APPEARANCE.caregiverWindow.icon}
            title={t('care.caregiverWindow.emptyTitle')}
            message={t('care.caregiverWindow.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
