import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/feedback/EmptySection';
import { Column, IconButton, Row, SectionTitle } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useNow';
import { addMonths } from '@/lib/domain/dates';
import { summarizeHours } from '@/lib/domain/queries/hours';

import { HoursCard } from './HoursCard';

export function HoursSection(): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const [monthOffset, setMonthOffset] = useState(0);
  const date = addMonths(useToday(), monthOffset);
  const month = useFormatter().formatDate(date, 'monthYear');
  const hours = summarizeHours(view, view.user, date);

  return (
    <Column gap="md">
      <SectionTitle
        title={t('shifts.hours.title')}
        action={
          <Row gap="xs">
            <IconButton
              icon={ChevronLeft}
              label={t('shifts.hours.previous')}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('shifts.hours.next')}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </Row>
        }
      />
      {hours.shiftCount === 0 ? (
        <EmptySection
          icon={Clock}
          title={t('shifts.hours.emptyTitle', { month })}
          message={t('shifts.hours.emptyMessage')}
        />
      ) : (
        <HoursCard month={month} hours={hours} />
      )}
    </Column>
  );
}
