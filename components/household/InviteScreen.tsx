import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Button, Column, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useGoBack } from '@/hooks/useGoBack';
import { getPartner } from '@/lib/domain/householdView';

import { CoupleIllustration } from './CoupleIllustration';
import { InviteCodeCard } from './InviteCodeCard';

/** Shows the invite code until the partner joins, and then says that they have. */
export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const view = useHouseholdView();
  const partner = getPartner(view);

  return (
    <Screen
      header={<OfflineBanner />}
      footer={
        <Button
          size="large"
          variant={partner ? 'primary' : 'secondary'}
          label={t('common.continue')}
          onPress={goBack}
        />
      }
    >
      <Column gap="sm" style={styles.content}>
        <CoupleIllustration member={view.user} partner={partner} />
        <Text role="heading" aria-live="polite" variant="screenTitle" isCentred>
          {partner
            ? t('onboarding.invite.joinedTitle', { name: partner.displayName })
            : t('onboarding.invite.title')}
        </Text>
        <Text tone="secondary" isCentred style={styles.message}>
          {t(partner ? 'onboarding.invite.joinedMessage' : 'onboarding.invite.message')}
        </Text>
        {!partner && <InviteCodeCard />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  message: { marginBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
