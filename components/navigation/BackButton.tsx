import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onPress ?? goBack} />;
}
