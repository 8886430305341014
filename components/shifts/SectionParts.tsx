import { type Href, useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconDisc, ListRow, SectionTitle } from '@/components/ui';

interface NewItemTitleProps {
  title: string;
  /** What a screen reader announces for the "New" button. */
  actionLabel: string;
  href: Href;
}

export function NewItemTitle({ title, actionLabel, href }: NewItemTitleProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SectionTitle
      title={title}
      action={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('common.new')}
          accessibilityLabel={actionLabel}
          onPress={() => router.push(href)}
        />
      }
    />
  );
}

interface EmptySectionProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptySection({ icon, title, message }: EmptySectionProps): ReactElement {
  return (
    <Card>
      <ListRow leading={<IconDisc icon={icon} tint="neutral" />} title={title} subtitle={message} />
    </Card>
  );
}
