import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

import type { Step } from './StepBar';

export function StepQuestion({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`onboarding.${step}.title`)}
      </Text>
      <Text tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`onboarding.${step}.message`)}
      </Text>
    </Column>
  );
}
