import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IllustratedMessage, Screen } from '@/components/ui';

/** Shown in place of the routes when one of them throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <IllustratedMessage
        icon={Wrench}
        tint="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </IllustratedMessage>
    </Screen>
  );
}
