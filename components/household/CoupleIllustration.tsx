import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Icon, Logo, Row } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import type { Member } from '@/lib/domain/rows';

const AVATAR_SIZE = 72;

interface CoupleIllustrationProps {
  member: Pick<Member, 'displayName' | 'colour'>;
  partner: Member | null;
}

/** Two avatars around the logo. Without `partner`, the second is an empty outline. */
export function CoupleIllustration({ member, partner }: CoupleIllustrationProps): ReactElement {
  const { textAccent } = usePalette();
  return (
    <Row aria-hidden gap="lg" style={styles.row}>
      <MemberAvatar member={member} size={AVATAR_SIZE} />
      <Logo size={36} />
      {partner ? (
        <MemberAvatar member={partner} size={AVATAR_SIZE} />
      ) : (
        <View style={[styles.outline, { borderColor: textAccent }]}>
          <Icon icon={Plus} colour={textAccent} size={26} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: SPACING.lg },
  outline: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.round,
  },
});
