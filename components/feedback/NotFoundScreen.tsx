import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IllustratedMessage, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

/** Shown for an unknown link, and for an item that has been deleted. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen>
      <IllustratedMessage
        icon={SearchX}
        tint="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={goBack} />
      </IllustratedMessage>
    </Screen>
  );
}
