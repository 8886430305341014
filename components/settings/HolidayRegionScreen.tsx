import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchList } from '@/components/forms/SearchList';
import { Button, Column, IllustratedMessage, RowGroup, Skeleton } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useHolidayRegions } from '@/hooks/useHolidayRegions';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { describeError } from '@/lib/api/describeError';
import { sortByLabel } from '@/lib/locations/search';

import { PickerScreen } from './PickerScreen';

const SKELETON_LABEL_WIDTHS = [90, 130, 70, 150, 110, 80];

function RegionsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={50} />
      <RowGroup>
        {SKELETON_LABEL_WIDTHS.map((width) => (
          <Column key={width} style={styles.skeletonRow}>
            <Skeleton width={width} height={16} />
          </Column>
        ))}
      </RowGroup>
    </Column>
  );
}

export function HolidayRegionScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveProfile = useSaveProfile();
  const { user } = useHouseholdView();
  const result = useHolidayRegions(user.country);

  function changeRegion(holidayRegion: string | null): void {
    void saveProfile(() => ({ holidayRegion }));
    goBack();
  }

  return (
    <PickerScreen
      title={t('settings.holidays.region')}
      message={t('settings.holidays.regionMessage')}
    >
      {result.status === 'loading' && <RegionsSkeleton />}
      {result.status === 'failed' && (
        <IllustratedMessage
          icon={CloudOff}
          tint="warning"
          title={t('settings.holidays.regionsFailed')}
          message={describeError(result.error, t)}
        >
          <Button label={t('common.retry')} onPress={result.retry} />
        </IllustratedMessage>
      )}
      {result.status === 'loaded' && (
        <SearchList
          searchLabel={t('settings.search.regions')}
          options={[
            { value: null, label: t('settings.holidays.noRegion') },
            ...sortByLabel(result.regions.map(({ code, name }) => ({ value: code, label: name }))),
          ]}
          value={user.holidayRegion}
          onChange={changeRegion}
        />
      )}
    </PickerScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  skeletonRow: { paddingVertical: 18 },
});
