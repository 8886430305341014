import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ICON_BY_CAUSE } from '@/components/conflicts/causeIcons';
import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Card, Column, IconDisc, Row, Text } from '@/components/ui';
import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { ExplainedConflict } from '@/lib/domain/commands/eventPreview';
import type { LocalDate } from '@/lib/domain/rows';
import { toLocalDate } from '@/lib/domain/zones';
import { capitalise } from '@/lib/formatting/createFormatter';
import { describeConflict } from '@/lib/formatting/describeConflict';

const SHOWN_CONFLICT_COUNT = 2;

interface ConflictSummaryProps extends ExplainedConflict {
  eventDate: LocalDate;
}

function ConflictSummary({ conflict, members, eventDate }: ConflictSummaryProps): ReactElement {
  const context = useWordingContext();
  const description = describeConflict(conflict, context, members);
  const date = toLocalDate(conflict.start, context.view.user.timeZone);
  // The title of a self overlap names its member, so the reason replaces the list of members.
  const soleReason = conflict.type === 'self_overlap' ? description.members[0]?.reason : undefined;
  const details = [
    date !== eventDate && context.formatter.formatDate(date, 'weekdayDayShortMonth'),
    description.times,
    soleReason ?? description.detail,
  ];

  return (
    <Row gap="md" style={styles.summary}>
      <IconDisc icon={ICON_BY_CAUSE[description.cause]} tint="danger" />
      <Column fills gap="xs">
        <Column>
          <Text variant="bodyStrong">{capitalise(description.title)}</Text>
          <Text variant="secondary">{capitalise(details.filter(Boolean).join(' · '))}</Text>
        </Column>
        {soleReason === undefined &&
          description.members.map(({ member, reason }) => (
            <Row key={member.id}>
              <MemberAvatar member={member} size={20} />
              <Text
                variant="secondary"
                aria-label={`${member.displayName}: ${reason}`}
                style={styles.reason}
              >
                {capitalise(reason)}
              </Text>
            </Row>
          ))}
      </Column>
    </Row>
  );
}

interface EventConflictsCardProps extends PropsWithChildren {
  conflicts: readonly ExplainedConflict[];
  /** The event's start date. A conflict on another date names that date. */
  eventDate: LocalDate;
  /** Whether the event goes on after the days that `conflicts` covers. */
  isTruncated?: boolean;
}

/** An event's first conflicts in words, and the count of the rest. */
export function EventConflictsCard({
  conflicts,
  eventDate,
  isTruncated = false,
  children,
}: EventConflictsCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (conflicts.length === 0) return null;
  const hiddenCount = conflicts.length - SHOWN_CONFLICT_COUNT;
  return (
    <Card isAlert aria-live="polite">
      {conflicts.slice(0, SHOWN_CONFLICT_COUNT).map((item) => (
        <ConflictSummary key={item.conflict.fingerprint} {...item} eventDate={eventDate} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondaryStrong" tone="danger">
          {t(isTruncated ? 'events.preview.moreInFirstDays' : 'events.preview.more', {
            count: hiddenCount,
            dayCount: CONFLICT_HORIZON_DAYS,
          })}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  reason: { flex: 1 },
});
