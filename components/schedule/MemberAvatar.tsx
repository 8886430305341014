import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { Member } from '@/lib/domain/rows';

interface MemberAvatarProps {
  member: Pick<Member, 'displayName' | 'colour'>;
  size?: number;
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactElement {
  const [initial = ''] = member.displayName;
  return <Badge text={initial.toUpperCase()} tint={member.colour} size={size} />;
}
