import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import { type CareWindow, getWindowEntity, getWindowName } from '@/lib/domain/careWindows';
import { describeCareWindow } from '@/lib/formatting/describeCareWindow';

import { WINDOW_APPEARANCE } from './windowAppearance';

interface CareWindowRowProps {
  window: CareWindow;
  onPress: () => void;
}

export function CareWindowRow({ window, onPress }: CareWindowRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { icon, tint } = WINDOW_APPEARANCE[getWindowEntity(window)];
  const description = describeCareWindow(t, formatter, window);
  return (
    <ListRow
      leading={<IconDisc icon={icon} tint={window.active ? tint : 'neutral'} />}
      title={getWindowName(window)}
      subtitle={window.active ? description : `${description}\n${t('care.paused')}`}
      onPress={onPress}
    />
  );
}
