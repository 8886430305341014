import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { ListRow, RowGroup } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { getTimeZoneLabel } from '@/lib/locations/timeZones';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useHouseholdView();
  return (
    <RowGroup>
      <ListRow
        leading={
          <View style={styles.avatar}>
            <MemberAvatar member={user} size={48} />
          </View>
        }
        title={user.displayName}
        subtitle={user.authSubject}
        onPress={() => router.navigate('/edit/profile')}
      />
      <ListRow
        icon={Clock}
        title={t('settings.memberTimeZone.title')}
        value={getTimeZoneLabel(user.timeZone, t)}
        onPress={() => router.navigate('/settings/time-zone')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  avatar: { paddingVertical: SPACING.sm },
});
