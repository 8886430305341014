import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';

import { RestoreButton } from './RestoreButton';

interface SkippedDateListProps {
  dates: LocalDate[];
  onRestore: (date: LocalDate) => void;
}

export function SkippedDateList({ dates, onRestore }: SkippedDateListProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (dates.length === 0) return null;

  return (
    <Field label={t('care.editor.skippedDays')}>
      <RowGroup>
        {dates.map((date) => (
          <ListRow
            key={date}
            title={capitalise(formatDate(date))}
            trailing={<RestoreButton name={formatDate(date)} onPress={() => onRestore(date)} />}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
