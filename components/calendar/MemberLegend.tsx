import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Row, Text } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { getFirstName } from '@/lib/formatting/getFirstName';

/** Names the members' colours, in the order of their chips. */
export function MemberLegend(): ReactElement {
  const { members } = useHouseholdView();
  return (
    <Row fills style={styles.legend}>
      {members.map((member) => (
        <Row key={member.id} gap="xs" style={members.length > 1 ? styles.half : styles.shrinkable}>
          <MemberAvatar member={member} />
          <Text
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.shrinkable}
          >
            {getFirstName(member)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'flex-end' },
  // A long name cannot take the other's room.
  half: { maxWidth: '48%' },
  shrinkable: { flexShrink: 1 },
});
