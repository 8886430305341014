import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CodeBoxes, FieldError, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { toLocalDate } from '@/lib/domain/zones';

function SendCodeButtons({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { adapters } = useServices();

  async function copyCode(): Promise<void> {
    await adapters.copyText(code);
    adapters.showToast({ text: t('onboarding.invite.copied') });
  }

  return (
    <Row>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('onboarding.invite.copy')}
        onPress={copyCode}
        style={styles.sendButton}
      />
      <Button
        icon={Share2}
        label={t('onboarding.invite.share')}
        // The message ends with the code, so that it can be pasted whole into the code field.
        onPress={() => adapters.shareText(`${t('onboarding.invite.shareMessage')} ${code}`)}
        style={styles.sendButton}
      />
    </Row>
  );
}

function RenewCodeButton({ isExpired }: { isExpired: boolean }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const { askConfirmation } = useDialogs();
  const request = useRequest();

  async function renewCode(): Promise<void> {
    const mayRenew =
      isExpired ||
      (await askConfirmation({
        title: t('onboarding.invite.renewQuestion'),
        message: t('onboarding.invite.renewWarning'),
        confirmLabel: t('onboarding.invite.renewConfirm'),
      }));
    if (mayRenew) await request.run(() => account.renewInviteCode());
  }

  return (
    <>
      <Button
        variant={isExpired ? 'primary' : 'plain'}
        icon={RefreshCw}
        label={t('onboarding.invite.renew')}
        isBusy={request.isPending}
        onPress={renewCode}
        style={!isExpired && styles.plainButton}
      />
      <FieldError message={request.errorMessage} />
    </>
  );
}

export function InviteCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatter();
  const { user, household } = useHouseholdView();
  const code = household.inviteCode;
  const expiresAt = Date.parse(household.inviteExpiresAt);
  const isExpired = expiresAt <= useNow();
  const expiry = {
    date: formatDate(toLocalDate(expiresAt, user.timeZone)),
    time: formatInstant(expiresAt, user.timeZone),
  };

  return (
    <Card>
      <Text variant="label" isCentred>
        {t('onboarding.invite.code')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={[...code].join(' ')}
        style={isExpired && styles.expiredCode}
      >
        <CodeBoxes code={code} length={code.length} />
      </View>
      <Text variant="secondary" tone={isExpired ? 'danger' : 'secondary'} isCentred>
        {isExpired ? t('onboarding.invite.expired') : t('onboarding.invite.validUntil', expiry)}
      </Text>
      {!isExpired && <SendCodeButtons code={code} />}
      <RenewCodeButton isExpired={isExpired} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sendButton: { flex: 1 },
  plainButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  expiredCode: { opacity: 0.55 },
});
