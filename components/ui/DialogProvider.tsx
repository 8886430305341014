import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { DialogContext, type DialogRequest } from '@/contexts/DialogContext';

import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

/** Shows the dialogs that `useDialogs` asks for. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  return (
    <DialogContext value={setRequest}>
      {children}
      {request && <Dialog request={request} onClose={() => setRequest(null)} />}
    </DialogContext>
  );
}

function Dialog({
  request,
  onClose,
}: {
  request: DialogRequest;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, message, options, cancelLabel = t('common.cancel'), onCancel } = request;
  const regularVariant = options.length === 1 ? 'primary' : 'secondary';

  function closeWith(callback: () => void): void {
    onClose();
    callback();
  }

  return (
    <Overlay label={title} position="center" onClose={() => closeWith(onCancel)}>
      <Card style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
          {message !== undefined && <Text tone="secondary">{message}</Text>}
          <Column gap="sm" style={styles.buttons}>
            {options.map(({ label, isDestructive, onPress }) => (
              <Button
                key={label}
                label={label}
                variant={isDestructive ? 'danger' : regularVariant}
                onPress={() => closeWith(onPress)}
              />
            ))}
            <Button label={cancelLabel} variant="plain" onPress={() => closeWith(onCancel)} />
          </Column>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    zIndex: 1,
    width: '86%',
    maxWidth: 380,
    maxHeight: '86%',
    padding: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { marginTop: SPACING.md },
});
