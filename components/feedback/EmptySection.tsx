import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Card, Column, IconDisc, Row, Text } from '@/components/ui';

interface EmptySectionProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptySection({ icon, title, message }: EmptySectionProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={icon} tint="neutral" />
        <Column fills>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
