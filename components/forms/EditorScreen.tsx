import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Screen, TitleBar } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

interface EditorScreenProps extends PropsWithChildren {
  title: string;
  /** Without it there is no Save button, as on a view-only form. */
  onSave?: () => void;
  isSaving?: boolean;
  footer?: ReactNode;
}

/** The frame of a route under `edit/`. Pair it with `useEditorExit`. */
export function EditorScreen({
  title,
  onSave,
  isSaving,
  footer,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen
      header={
        <TitleBar
          title={title}
          leading={<IconButton icon={X} label={t('common.close')} onPress={goBack} />}
          actions={
            onSave && <Button label={t('common.save')} onPress={onSave} isDisabled={isSaving} />
          }
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
