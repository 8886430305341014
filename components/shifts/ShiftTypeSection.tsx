import { useRouter } from 'expo-router';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/feedback/EmptySection';
import { ShiftTile } from '@/components/schedule/ShiftChip';
import { ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ShiftType } from '@/lib/domain/rows';
import { describeShiftType } from '@/lib/formatting/describeShiftType';

import { NewItemTitle } from './NewItemTitle';

export function ShiftTypeSection({
  shiftTypes,
}: {
  shiftTypes: readonly ShiftType[];
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useFormatter();
  return (
    <>
      <NewItemTitle section="shifts.types" href="/edit/shift-type" />
      {shiftTypes.length === 0 ? (
        <EmptySection
          icon={Sunrise}
          title={t('shifts.types.emptyTitle')}
          message={t('shifts.types.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {shiftTypes.map((shiftType) => (
            <ListRow
              key={shiftType.id}
              leading={<ShiftTile shiftType={shiftType} />}
              title={shiftType.name}
              subtitle={describeShiftType(t, formatter, shiftType)}
              onPress={() =>
                router.push({ pathname: '/edit/shift-type', params: { id: shiftType.id } })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
