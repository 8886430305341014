import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { ListRow, Row, RowGroup } from '@/components/ui';
import { useOpenOccurrence } from '@/hooks/useOpenOccurrence';
import { useWordingContext } from '@/hooks/useWordingContext';
import { getDisplayRange, type Occurrence } from '@/lib/domain/rules/occurrences';
import { listParticipants } from '@/lib/domain/rules/participants';
import { describeInterval } from '@/lib/formatting/describeTime';

export function EventRows({ occurrences }: { occurrences: readonly Occurrence[] }): ReactElement {
  const context = useWordingContext();
  const openOccurrence = useOpenOccurrence();
  const { view, t, formatter } = context;

  function describeTimes(occurrence: Occurrence): string {
    if (!occurrence.event.allDay) return describeInterval(occurrence, context);
    const { from, to } = getDisplayRange(view, occurrence);
    if (from === to) return t('conflicts.allDay');
    return [from, to].map((date) => formatter.formatDate(date, 'weekdayDayShortMonth')).join(' – ');
  }

  return (
    <RowGroup>
      {occurrences.map((occurrence) => (
        <ListRow
          key={`${occurrence.event.id}|${occurrence.date}`}
          title={occurrence.event.title}
          subtitle={describeTimes(occurrence)}
          trailing={
            <Row gap="xs">
              {listParticipants(occurrence.event, view.members).map((member) => (
                <MemberAvatar key={member.id} member={member} />
              ))}
            </Row>
          }
          onPress={() => openOccurrence(occurrence)}
        />
      ))}
    </RowGroup>
  );
}
