import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { usePalette } from '@/contexts/ThemeContext';
import { useMotionDuration } from '@/hooks/useMotionDuration';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

/** Dims the screen behind a floating part. Screen readers use that part's own close control. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const animationDuration = useMotionDuration(200);
  const backgroundColor = usePalette().scrim;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor, animationName: FADE_IN, animationDuration },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
}

/** The modal layer of sheets and dialogs. The scrim and Android's back button close it. */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.container, { justifyContent: position }]}
        >
          {children}
          <Scrim onPress={onClose} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, alignItems: 'center' },
});
