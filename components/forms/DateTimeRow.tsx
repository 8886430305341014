import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';

import { DateTimeChip, type DateTimeChipProps } from './DateTimeChip';

export function DateTimeRow({
  subtitle,
  ...chipProps
}: DateTimeChipProps & { subtitle?: string }): ReactElement {
  return (
    <ListRow
      title={chipProps.label}
      subtitle={subtitle}
      trailing={<DateTimeChip {...chipProps} />}
    />
  );
}
