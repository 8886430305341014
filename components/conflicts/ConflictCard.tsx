import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Card, Column, IconDisc, Row, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import { describeConflict } from '@/lib/formatting/describeConflict';

import { ICON_BY_CAUSE } from './causeIcons';
import { ConflictActions } from './ConflictActions';

interface ConflictCardProps {
  conflict: Conflict;
  onPress: (conflict: Conflict) => void;
  onAddCover: (conflict: Conflict) => void;
}

/** Says what is wrong, when and why, and offers the fix. */
export const ConflictCard = memo(function ConflictCard({
  conflict,
  onPress,
  onAddCover,
}: ConflictCardProps): ReactElement {
  const context = useWordingContext();
  const { cause, title, times, detail, members } = describeConflict(conflict, context);
  const { isAcknowledged } = conflict;
  const status = isAcknowledged ? [context.t('conflicts.acknowledged')] : [];
  const summary = [title, context.formatter.formatDate(conflict.date), times].join(', ');
  const reasons = members.map(({ member, reason }) => `${member.displayName}: ${reason}`);

  return (
    <Card style={styles.card}>
      <Touchable
        label={[summary, detail, ...status, ...reasons].join(', ')}
        onPress={() => onPress(conflict)}
        style={styles.description}
      >
        <Row gap="md">
          <IconDisc icon={ICON_BY_CAUSE[cause]} tint={isAcknowledged ? 'neutral' : 'danger'} />
          <Column fills>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary">
              <Text variant="secondaryStrong" tone={isAcknowledged ? 'secondary' : 'danger'}>
                {times}
              </Text>
              {['', detail, ...status].join(' · ')}
            </Text>
          </Column>
        </Row>
        <Row wraps gap="xs">
          {members.map(({ member, reason }) => (
            <Row key={member.id} style={styles.member}>
              <MemberAvatar member={member} size={20} />
              <Text variant="secondary" style={styles.reason}>
                {reason}
              </Text>
            </Row>
          ))}
        </Row>
      </Touchable>
      <ConflictActions conflict={conflict} summary={summary} onAddCover={onAddCover} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  description: { gap: SPACING.sm },
  member: { flexShrink: 1, paddingRight: SPACING.md },
  reason: { flexShrink: 1 },
});
