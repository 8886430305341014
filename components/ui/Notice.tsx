import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TintKey } from '@/constants/colours';
import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  tint?: TintKey;
  action?: ReactNode;
}

/** A tinted strip with one sentence. */
export function Notice({ icon, text, tint = 'warning', action }: NoticeProps): ReactElement {
  const { foreground, fill } = usePalette().tints[tint];
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon icon={icon} colour={foreground} size={18} />
      <Text variant="secondaryStrong" colour={foreground} style={styles.text}>
        {text}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1 },
});
