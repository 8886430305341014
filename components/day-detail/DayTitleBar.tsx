import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { IconButton, TitleBar } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useNow';
import { addDays } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';
import { appendYear, describeRelativeDate } from '@/lib/formatting/describeTime';
import { isSupportedDate } from '@/lib/forms/dateSchema';

/** The narrowest window in which the longest month's name fits beside the three buttons. */
const MIN_WIDTH_FOR_FULL_MONTH = 390;

export const DayTitleBar = memo(function DayTitleBar({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_MONTH;

  function getStepProps(dayCount: number) {
    const nextDate = addDays(date, dayCount);
    return {
      isDisabled: !isSupportedDate(nextDate),
      onPress: () => router.setParams({ date: nextDate }),
    };
  }

  return (
    <TitleBar
      title={capitalise(formatDate(date, isNarrow ? 'weekdayDayShortMonth' : 'weekdayDayMonth'))}
      tagline={appendYear(describeRelativeDate(date, today, t), date, today)}
      leading={<BackButton />}
      actions={
        <>
          <IconButton icon={ChevronLeft} label={t('day.previous')} {...getStepProps(-1)} />
          <IconButton icon={ChevronRight} label={t('day.next')} {...getStepProps(1)} />
        </>
      }
    />
  );
});
