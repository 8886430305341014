import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface RestoreButtonProps {
  /** What the button restores, for screen readers. */
  name: string;
  onPress: () => void;
}

export function RestoreButton({ name, onPress }: RestoreButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t('care.restore')}
      accessibilityLabel={t('care.restoreNamed', { name })}
      onPress={onPress}
    />
  );
}
