import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Column, Logo, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import type {
  RecordedNotification,
  RecordingPushGateway,
} from '../stand-ins/createRecordingPushGateway';

const BANNER_DURATION_MS = 6000;

/** Stands in for the system's banner of the latest notification. */
export function NotificationBanner({
  gateway,
}: {
  gateway: RecordingPushGateway;
}): ReactElement | null {
  const { surface, outline, floatingShadow } = usePalette();
  const latest = useStore(gateway.recording, ({ delivered }) => delivered.at(-1));
  const [dismissed, setDismissed] = useState<RecordedNotification>();

  useEffect(() => {
    const timer = setTimeout(() => setDismissed(latest), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  if (!latest || latest === dismissed) return null;

  return (
    <View role="alert" style={styles.container}>
      <Touchable
        label={`${latest.title}, ${latest.body}`}
        onPress={() => {
          setDismissed(latest);
          gateway.tapNotification(latest.date);
        }}
        style={[
          styles.banner,
          { backgroundColor: surface, borderColor: outline, boxShadow: floatingShadow },
        ]}
      >
        <Logo size={32} />
        <Column fills>
          <Text variant="bodyStrong">{latest.title}</Text>
          <Text variant="secondary">{latest.body}</Text>
        </Column>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
