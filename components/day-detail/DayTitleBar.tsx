import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { IconButton, TitleBar } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { addDays } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';
import { describeRelativeDate } from '@/lib/formatting/describeTime';
import { dateSchema } from '@/lib/forms/dateSchema';

/** The narrowest window in which the longest month's name fits beside the three buttons. */
const MIN_WIDTH_FOR_FULL_MONTH = 390;

export const DayTitleBar = memo(function DayTitleBar({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_MONTH;
  const relativeDate = describeRelativeDate(date, today, t);
  const year = date.slice(0, 4);

  function getStepProps(dayCount: number) {
    const nextDate = addDays(date, dayCount);
    return {
      isDisabled: !dateSchema.safeParse(nextDate).success,
      onPress: () => router.setParams({ date: nextDate }),
    };
  }

  return (
    <TitleBar
      title={capitalise(formatDate(date, isNarrow ? 'weekdayDayShortMonth' : 'weekdayDayMonth'))}
      tagline={today.startsWith(year) ? relativeDate : `${relativeDate} · ${year}`}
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
