import { type Href, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionTitle } from '@/components/ui';

interface NewItemTitleProps {
  /** The locale section that holds the title and the button's labels. */
  section: 'shifts.types' | 'patterns.list';
  href: Href;
}

/** A section title with a button that opens the editor of a new item. */
export function NewItemTitle({ section, href }: NewItemTitleProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SectionTitle
      title={t(`${section}.title`)}
      action={
        <Button
          variant="secondary"
          icon={Plus}
          label={t(`${section}.new`)}
          accessibilityLabel={t(`${section}.newSpoken`)}
          onPress={() => router.push(href)}
        />
      }
    />
  );
}
