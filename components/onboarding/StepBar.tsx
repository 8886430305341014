import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { Button, Logo, Row } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';

const STEPS = ['profile', 'timeZone', 'country', 'household'] as const;

export type Step = (typeof STEPS)[number];

function ProgressBar({ stepNumber }: { stepNumber: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row
      fills
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { stepNumber, stepCount: STEPS.length })}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={stepNumber}
      style={styles.progress}
    >
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.segment,
            { backgroundColor: index < stepNumber ? palette.primary : palette.outline },
          ]}
        />
      ))}
    </Row>
  );
}

/** The Back button, the progress up to `step`, and Sign out. */
export function StepBar({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <Row>
      {stepNumber > 1 ? (
        <BackButton />
      ) : (
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      )}
      <ProgressBar stepNumber={stepNumber} />
      <Button
        variant="plain"
        label={t('common.signOut')}
        onPress={() => account.signOut()}
        style={styles.signOut}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  logo: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  progress: { marginLeft: SPACING.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round },
  signOut: { paddingLeft: SPACING.sm, paddingRight: 0 },
});
