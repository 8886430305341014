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

import type { TimeSelection } from './useTimeSelection';

// No text wraps: a card that changed height would move the timeline under a dragging finger.
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
const AVATAR_SIZE = 20;

interface AvailabilityCardProps {
  availability: AvailabilityDescription;
  selection: TimeSelection;
  conflicts: readonly Conflict[];
  onAddCover: (gap: Conflict) => void;
}

/** Answers "Who is free?", and offers cover for the gap at that time or else the day's first. */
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
  const tone = selectedGap ? 'danger' : 'primary';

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
            <Text {...SINGLE_LINE} variant="secondary" style={styles.shrink}>
              {question}
            </Text>
            <Icon icon={ChevronDown} size={14} />
          </Row>
          <Row gap="xs">
            <Text {...SINGLE_LINE} variant="cardTitle" tone={tone} style={styles.subject}>
              {subject}
            </Text>
            <Text
              {...SINGLE_LINE}
              variant="cardTitle"
              tone={tone}
              adjustsFontSizeToFit
              style={styles.shrink}
            >
              {until}
            </Text>
          </Row>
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
  return (
    <Row accessible role="img" aria-label={label} style={styles.person}>
      {children}
      <Text {...SINGLE_LINE} variant="secondary" style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: 10, paddingRight: SPACING.md },
  answer: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  subject: { flexShrink: 0, maxWidth: '50%' },
  person: { flexShrink: 1, gap: 6, minWidth: 56 },
  shrink: { flexShrink: 1 },
});
