import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { listRecentCaregiverNames } from '@/lib/domain/queries/care';

interface RecentCaregiverChipsProps {
  selectedName?: string;
  onSelect: (name: string) => void;
}

export function RecentCaregiverChips({
  selectedName,
  onSelect,
}: RecentCaregiverChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const names = listRecentCaregiverNames(useHouseholdView());
  if (names.length === 0) return null;

  return (
    <Field label={t('care.cover.recent')}>
      <Row wraps>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={t('care.cover.withName', { name })}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </Row>
    </Field>
  );
}
