import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card, Column, Icon, IconDisc, Text, Touchable } from '@/components/ui';
import type { TintKey } from '@/constants/colours';
import { usePalette } from '@/contexts/ThemeContext';

interface ChoiceCardProps {
  icon: LucideIcon;
  tint: TintKey;
  title: string;
  description: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ChoiceCard({
  icon,
  tint,
  title,
  description,
  onPress,
  isBusy = false,
  isDisabled = false,
}: ChoiceCardProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={`${title}, ${description}`}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <IconDisc icon={icon} tint={tint} size={48} />
        <Column fills gap="xs">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </Column>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.primary} />
        ) : (
          <Icon icon={ChevronRight} colour={palette.textSecondary} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 100 },
});
