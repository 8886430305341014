import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function SignInRoute(): ReactElement {
  return <Screen />;
}
