import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { WINDOW_APPEARANCE } from '@/components/care/windowAppearance';
import { DateTimePrompt } from '@/components/forms/DateTimeChip';
import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Button, Card, Icon, IconDisc, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useWordingContext } from '@/hooks/useWordingContext';
import { overlaps } from '@/lib/domain/intervals';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { AvailabilityDescription } from '@/lib/formatting/describeAvailability';
import { describeInterval } from '@/lib/formatting/describeTime';

import { AvailabilityAnswer } from './AvailabilityAnswer';
import type { TimeSelection } from './useTimeSelection';

const AVATAR_SIZE = 20;
/** A short status keeps its width beside a long one. */
const MAX_UNTRUNCATED_STATUS_LENGTH = 7;

interface AvailabilityCardProps {
  availability: AvailabilityDescription;
  selection: TimeSelection;
  conflicts: readonly Conflict[];
  onAddCover: (gap: Conflict) => void;
}

/**
 * Answers "Who is free?", and offers cover for the gap at that time or else the day's first. No text
 * wraps: a card that changed height would move the timeline under a dragging finger.
 */
export function AvailabilityCard({
  availability,
  selection,
  conflicts,
  onAddCover,
}: AvailabilityCardProps): ReactElement {
  const context = useWordingContext();
  const { t, formatter } = context;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { subject, until, members, caregiverNames } = availability;
  const { time, instant, isNow } = selection;

  const gaps = conflicts.filter(({ type }) => type === 'uncovered');
  const selectedGap = gaps.find(({ intervals }) =>
    intervals.some((interval) => overlaps(interval, { start: instant, end: instant + 1 })),
  );
  const gap = selectedGap ?? gaps[0];
  const question = isNow
    ? t('day.free.now')
    : t('day.free.at', { time: formatter.formatTime(time) });

  return (
    <Card isAlert={gap !== undefined} style={styles.card}>
      <Row>
        <Touchable
          label={`${question} ${subject} ${until}`}
          accessibilityHint={t('day.free.hint')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.answer}
        >
          <Row gap="xs">
            <Text
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              adjustsFontSizeToFit
              style={styles.shrink}
            >
              {question}
            </Text>
            <Icon icon={ChevronDown} size={14} />
          </Row>
          <AvailabilityAnswer
            subject={subject}
            until={until}
            tone={selectedGap ? 'danger' : 'primary'}
          />
        </Touchable>
        {gap && (
          <Button
            label={t('conflicts.addCover')}
            accessibilityLabel={`${t('conflicts.addCover')}, ${describeInterval(gap, context)}`}
            onPress={() => onAddCover(gap)}
          />
        )}
      </Row>
      <Row gap="md">
        {members.map(({ member, status }) => (
          <PersonStatus key={member.id} label={`${member.displayName}: ${status}`} text={status}>
            <MemberAvatar member={member} size={AVATAR_SIZE} />
          </PersonStatus>
        ))}
        {caregiverNames.length > 0 && (
          <PersonStatus
            label={t('day.free.caregivers', { names: caregiverNames.join(', ') })}
            text={caregiverNames.join(', ')}
          >
            <IconDisc {...WINDOW_APPEARANCE.caregiverWindow} size={AVATAR_SIZE} />
          </PersonStatus>
        )}
      </Row>
      {isPickerOpen && (
        <DateTimePrompt
          mode="time"
          label={t('day.timeline.pickedTime')}
          value={time}
          onChange={selection.pickTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

interface PersonStatusProps extends PropsWithChildren {
  label: string;
  text: string;
}

function PersonStatus({ label, text, children }: PersonStatusProps): ReactElement {
  const isLong = text.length > MAX_UNTRUNCATED_STATUS_LENGTH;
  return (
    <Row accessible role="img" aria-label={label} style={[styles.person, isLong && styles.shrink]}>
      {children}
      <Text
        variant="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.shrink}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: 10, paddingRight: SPACING.md },
  answer: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  person: { gap: 6 },
  shrink: { flexShrink: 1 },
});
