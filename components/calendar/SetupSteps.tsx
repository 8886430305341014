import { useRouter } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, IconButton, IconDisc, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';

const STEPS = [
  { key: 'shifts', icon: Repeat, tint: 'violet', href: '/edit/pattern' },
  { key: 'care', icon: Baby, tint: 'amber', href: '/edit/care-need' },
  { key: 'partner', icon: UserPlus, tint: 'blue', href: '/invite' },
] as const;

/** A new household's first steps, until all are done or the user closes the card. */
export function SetupSteps(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const palette = usePalette();
  const { user, members, assignments, careNeeds } = useHouseholdView();
  const { preferences } = useServices().stores;
  const isDismissed = useStore(preferences, (state) => state.isSetupDismissed);
  if (isDismissed) return null;

  const isDone = {
    shifts: Array.from(assignments.values()).some(({ userId }) => userId === user.id),
    care: careNeeds.size > 0,
    partner: members.length > 1,
  };
  const remainingCount = STEPS.filter(({ key }) => !isDone[key]).length;
  if (remainingCount === 0) return null;

  return (
    <Card style={styles.card}>
      <Row>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t('calendar.setup.title', { count: remainingCount })}
        </Text>
        <IconButton
          icon={X}
          variant="plain"
          label={t('calendar.setup.dismiss')}
          onPress={() => preferences.setState({ isSetupDismissed: true })}
        />
      </Row>
      <Row style={styles.steps}>
        {STEPS.map(({ key, icon, tint, href }) =>
          isDone[key] ? (
            <View key={key} style={styles.step}>
              <IconDisc icon={Check} tint="success" size={32} />
              <Text variant="secondary" isCentred>
                {t(`calendar.setup.${key}.done`)}
              </Text>
            </View>
          ) : (
            <Touchable
              key={key}
              label={t(`calendar.setup.${key}.action`)}
              onPress={() => router.push(href)}
              style={[styles.step, { backgroundColor: palette.controlFill }]}
            >
              <IconDisc icon={icon} tint={tint} size={32} />
              <Text variant="secondaryStrong" isCentred>
                {t(`calendar.setup.${key}.action`)}
              </Text>
            </Touchable>
          ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  title: { flex: 1, paddingLeft: SPACING.lg },
  steps: { alignItems: 'stretch', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  step: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
