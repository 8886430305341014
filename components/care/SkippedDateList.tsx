import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';

export function RestoreButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t('care.restore')}
      accessibilityLabel={`${t('care.restore')} ${name}`}
      onPress={onPress}
    />
  );
}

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
