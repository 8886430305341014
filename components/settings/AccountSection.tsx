import { useRouter } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FieldError, ListRow, RowGroup, SectionTitle } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useRequest } from '@/hooks/useRequest';
import { getPartner } from '@/lib/domain/householdView';

function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { account, stores } = useServices();
  const { askConfirmation } = useDialogs();

  async function signOut(): Promise<void> {
    const count = stores.syncStatus.getState().unsentChangeCount;
    const maySignOut =
      count === 0 ||
      (await askConfirmation({
        title: t('settings.signOut.question'),
        message: t('settings.signOut.unsentWarning', { count }),
        confirmLabel: t('common.signOut'),
        isDestructive: true,
      }));
    if (maySignOut) await account.signOut();
  }

  return <ListRow icon={LogOut} title={t('common.signOut')} trailing={false} onPress={signOut} />;
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const palette = usePalette();
  const { account } = useServices();
  const { askConfirmation } = useDialogs();
  const leaveRequest = useRequest();
  const partner = getPartner(useHouseholdView());

  async function leaveHousehold(): Promise<void> {
    const mayLeave = await askConfirmation({
      title: t('settings.leave.question'),
      message: partner
        ? t('settings.leave.withPartner', { name: partner.displayName })
        : t('settings.leave.alone'),
      confirmLabel: t('settings.leave.confirm'),
      isDestructive: true,
    });
    if (mayLeave) await leaveRequest.run(() => account.leaveHousehold());
  }

  return (
    <>
      <SectionTitle title={t('settings.account.title')} />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <FieldError message={leaveRequest.errorMessage} />
      <RowGroup>
        <ListRow
          isDestructive
          icon={DoorOpen}
          title={t('settings.leave.title')}
          trailing={leaveRequest.isPending && <ActivityIndicator color={palette.primary} />}
          onPress={leaveHousehold}
        />
        <ListRow
          isDestructive
          icon={Trash2}
          title={t('settings.deleteAccount.row')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </>
  );
}
