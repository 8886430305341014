import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { usePermissionOffer } from '@/hooks/useNotificationPermission';

/** Offers conflict warnings where the user is looking at conflicts. */
export function ConflictPermissionOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { isOpen, answerOffer } = usePermissionOffer('conflicts');
  if (!isOpen) return null;

  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="bodyStrong">{t('notifications.offers.conflicts.title')}</Text>
        <Text variant="secondary">{t('notifications.offers.conflicts.text')}</Text>
      </Column>
      <Row>
        <Button
          variant="secondary"
          label={t('notifications.notNow')}
          onPress={() => answerOffer(false)}
          style={styles.button}
        />
        <Button
          label={t('notifications.turnOn')}
          onPress={() => answerOffer(true)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  button: { flex: 1 },
});
