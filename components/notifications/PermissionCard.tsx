import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconDisc, Row, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Asks for permission or, once the system no longer asks, opens the system's settings. */
export function PermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { adapters, notifications } = useServices();
  const permission = useNotificationPermission();
  if (permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={isDenied ? BellOff : BellRing} tint="warning" />
        <Column fills>
          <Text variant="bodyStrong">{t(`notifications.permission.${permission}.title`)}</Text>
          <Text variant="secondary">{t(`notifications.permission.${permission}.text`)}</Text>
        </Column>
      </Row>
      <Button
        label={t(`notifications.permission.${permission}.action`)}
        onPress={
          isDenied ? adapters.pushGateway.openSystemSettings : notifications.requestPermission
        }
      />
    </Card>
  );
}
