import { useRouter } from 'expo-router';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, IllustratedMessage, Screen, TitleBar } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

/** Replaces bulk assignment until the viewer has a shift type to assign. */
export function NoShiftTypesScreen({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <Screen
      header={
        <TitleBar
          title={t('common.addMenu.assign.title')}
          leading={<IconButton icon={X} label={t('common.close')} onPress={goBack} />}
        />
      }
    >
      <IllustratedMessage
        icon={Paintbrush}
        tint="amber"
        title={t('calendar.assign.empty.title')}
        message={t('calendar.assign.empty.message')}
      >
        <Button label={t('calendar.assign.createType')} onPress={onCreate} />
        <Button
          label={t('calendar.assign.empty.usePattern')}
          variant="plain"
          onPress={() => router.replace('/edit/pattern')}
        />
      </IllustratedMessage>
    </Screen>
  );
}
