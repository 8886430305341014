import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { Row, Text, Touchable } from '@/components/ui';
import { TOAST_COLOURS } from '@/constants/colours';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/spacing';
import type { ToastOptions } from '@/lib/adapters/types';

const TOAST_DURATION_MS = 6000;

export type ToastStore = StoreApi<{ toast: ToastOptions | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: ToastOptions | null }>(() => ({ toast: null }));
}

/** Stands in for the native snackbar. */
export function ToastHost({ store }: { store: ToastStore }): ReactElement | null {
  const { toast } = useStore(store);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;

  const { text, action } = toast;
  return (
    <View style={styles.container}>
      <Row role="status" style={styles.toast}>
        <Text colour={TOAST_COLOURS.text} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              store.setState({ toast: null });
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" colour={TOAST_COLOURS.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: TAB_BAR_HEIGHT + SPACING.xl,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: TOAST_COLOURS.fill,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
