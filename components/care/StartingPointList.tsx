import { useRouter } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TentTree from 'lucide-react-native/icons/tent-tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import { describeWeeklyTimes } from '@/lib/formatting/describeCareWindow';
import { STARTING_POINT_KEYS, STARTING_POINTS } from '@/lib/forms/careWindowForm';

const DISCS = {
  beforeSchool: { icon: Sunrise, tint: 'amber' },
  afterSchool: { icon: Backpack, tint: 'orange' },
  overnight: { icon: MoonStar, tint: 'violet' },
  weekend: { icon: TentTree, tint: 'teal' },
} as const;

export function StartingPointList(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useFormatter();
  return (
    <RowGroup>
      {STARTING_POINT_KEYS.map((startingPoint) => (
        <ListRow
          key={startingPoint}
          leading={<IconDisc {...DISCS[startingPoint]} />}
          title={t(`care.startingPoints.${startingPoint}`)}
          subtitle={describeWeeklyTimes(t, formatter, STARTING_POINTS[startingPoint])}
          onPress={() => router.push({ pathname: '/edit/care-need', params: { startingPoint } })}
        />
      ))}
    </RowGroup>
  );
}
