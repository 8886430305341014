import { useRouter } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinHouseholdScreen } from '@/components/household/JoinHouseholdScreen';
import { Notice } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { toProfileValues } from '@/lib/forms/profileForm';

/** Lets a sole member move into the partner's household, as when both chose Create. */
export function JoinAnotherScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account } = useServices();
  const { user, household } = useHouseholdView();

  async function joinHousehold(inviteCode: string): Promise<void> {
    await account.joinHousehold(inviteCode, toProfileValues(user));
    router.dismissTo('/');
  }

  return (
    <JoinHouseholdScreen ownInviteCode={household.inviteCode} onJoin={joinHousehold}>
      <Notice icon={PackageOpen} tint="blue" text={t('settings.household.joinNotice')} />
    </JoinHouseholdScreen>
  );
}
