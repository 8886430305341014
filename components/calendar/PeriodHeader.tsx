import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useFormatter } from '@/contexts/LocaleContext';
import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';
import { formatPeriodTitle } from '@/lib/formatting/describePeriod';

interface PeriodHeaderProps {
  period: CalendarPeriod;
  tagline: string;
}

/** The title shrinks instead of wrapping, so the buttons stay in place from month to month. */
export function PeriodHeader({ period, tagline }: PeriodHeaderProps): ReactElement {
  const { t } = useTranslation();
  const title = formatPeriodTitle(period, useFormatter());
  const { fontSize, handleLayout } = useFittedFontSize(title, TEXT_STYLES.screenTitle.fontSize);
  const { mode, showPrevious, showNext, showToday } = period;

  return (
    <View style={styles.header}>
      <Row gap="xs">
        <Column fills onLayout={handleLayout}>
          <Text
            role="heading"
            aria-live="polite"
            variant="screenTitle"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize }}
          >
            {title}
          </Text>
        </Column>
        <Button label={t('common.today')} variant="secondary" onPress={showToday} />
        <IconButton
          icon={ChevronLeft}
          label={t(`calendar.previous.${mode}`)}
          isDisabled={!showPrevious}
          onPress={() => showPrevious?.()}
        />
        <IconButton
          icon={ChevronRight}
          label={t(`calendar.next.${mode}`)}
          isDisabled={!showNext}
          onPress={() => showNext?.()}
        />
      </Row>
      <Text
        variant="script"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.tagline}
      >
        {tagline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons are taller than the title. These margins put both lines where `TitleBar` has them.
  header: { marginTop: -5 },
  tagline: { marginTop: -5, pointerEvents: 'none' },
});
