import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Car from 'lucide-react-native/icons/car';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';

import type { ConflictCause } from '@/lib/formatting/describeConflict';

export const ICON_BY_CAUSE: Record<ConflictCause, LucideIcon> = {
  care: Baby,
  work: BriefcaseBusiness,
  sleep: Moon,
  travel: Car,
  attendance: Users,
};
