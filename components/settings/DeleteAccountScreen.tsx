import { zodResolver } from '@hookform/resolvers/zod';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import House from 'lucide-react-native/icons/house';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { BackButton } from '@/components/navigation/BackButton';
import { Button, FieldError, ListRow, RowGroup, Screen, Text, TitleBar } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useRequest } from '@/hooks/useRequest';
import { getPartner } from '@/lib/domain/householdView';
import { CONFIRMATION_WORD, createDeleteAccountSchema } from '@/lib/forms/deleteAccountForm';

function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const partner = getPartner(view);
  return (
    <RowGroup>
      <ListRow
        icon={UserRoundX}
        title={t('settings.deleteAccount.account')}
        subtitle={view.user.authSubject}
      />
      <ListRow
        icon={CalendarX}
        title={t('settings.deleteAccount.schedule')}
        subtitle={t('settings.deleteAccount.scheduleDetail')}
      />
      <ListRow
        icon={House}
        title={
          partner
            ? t('settings.deleteAccount.householdKept', { name: partner.displayName })
            : t('settings.deleteAccount.householdDeleted')
        }
        subtitle={t('settings.deleteAccount.householdDetail')}
      />
    </RowGroup>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, adapters } = useServices();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createDeleteAccountSchema(t)),
    defaultValues: { confirmation: '' },
  });

  const deleteAccount = handleSubmit(async () => {
    const isDeleted = await request.run(() => account.deleteAccount());
    if (isDeleted) adapters.showToast({ text: t('settings.deleteAccount.done') });
  });

  return (
    <Screen
      header={<TitleBar title={t('settings.deleteAccount.title')} leading={<BackButton />} />}
      footer={
        <>
          <FieldError message={request.errorMessage} />
          <Button
            size="large"
            variant="danger"
            label={t('settings.deleteAccount.submit')}
            isBusy={request.isPending}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <Text tone="secondary">{t('settings.deleteAccount.message')}</Text>
      <DeletionSummary />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('settings.deleteAccount.confirmation', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
