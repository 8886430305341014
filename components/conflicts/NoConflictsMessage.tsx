import { useRouter } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IllustratedMessage } from '@/components/ui';
import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';

export type ConflictFilter = 'open' | 'acknowledged';

interface NoConflictsMessageProps {
  filter: ConflictFilter;
  acknowledgedCount: number;
  onChangeFilter: (filter: ConflictFilter) => void;
}

export function NoConflictsMessage({
  filter,
  acknowledgedCount,
  onChangeFilter,
}: NoConflictsMessageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  if (filter === 'acknowledged') {
    return (
      <IllustratedMessage
        icon={Inbox}
        tint="neutral"
        title={t('conflicts.empty.acknowledged.title')}
        message={t('conflicts.empty.acknowledged.message')}
      >
        <Button
          label={t('conflicts.empty.acknowledged.action')}
          variant="secondary"
          onPress={() => onChangeFilter('open')}
        />
      </IllustratedMessage>
    );
  }

  const hasAcknowledged = acknowledgedCount > 0;
  const key = hasAcknowledged ? 'conflicts.empty.allAcknowledged' : 'conflicts.empty.open';
  return (
    <IllustratedMessage
      icon={CheckCheck}
      tint="success"
      title={t('conflicts.empty.title', { days: CONFLICT_HORIZON_DAYS })}
      message={t(`${key}.message`, { count: acknowledgedCount })}
    >
      <Button
        label={t(`${key}.action`)}
        variant="secondary"
        onPress={() => (hasAcknowledged ? onChangeFilter('acknowledged') : router.navigate('/'))}
      />
    </IllustratedMessage>
  );
}
