import { useRouter } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeCard } from '@/components/household/InviteCodeCard';
import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { ListRow, RowGroup, SectionTitle } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { getPartner } from '@/lib/domain/householdView';
import { getTimeZoneLabel } from '@/lib/locations/timeZones';

export function HouseholdSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const { user, household, members } = view;
  const hasPartner = getPartner(view) !== null;

  return (
    <>
      <SectionTitle title={t('settings.household.title')} />
      {!hasPartner && <InviteCodeCard />}
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar member={member} size={20} />}
            title={member.displayName}
            value={t(
              member.id === user.id ? 'settings.household.you' : 'settings.household.partner',
            )}
          />
        ))}
        <ListRow
          icon={House}
          title={t('settings.householdTimeZone.title')}
          value={getTimeZoneLabel(household.timeZone, t)}
          onPress={() => router.navigate('/settings/household-time-zone')}
        />
        {hasPartner ? (
          <ListRow
            icon={KeyRound}
            title={t('onboarding.invite.code')}
            subtitle={t('settings.household.full')}
            value={household.inviteCode}
          />
        ) : (
          <ListRow
            icon={KeyRound}
            title={t('settings.household.join')}
            subtitle={t('settings.household.joinHint')}
            onPress={() => router.navigate('/settings/join')}
          />
        )}
      </RowGroup>
    </>
  );
}
