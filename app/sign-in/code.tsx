import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInCodeScreen } from '@/components/auth/SignInCodeScreen';
import { createEmailSchema } from '@/lib/forms/signInForm';

export default function SignInCodeRoute(): ReactElement {
  const { t } = useTranslation();
  const params = createEmailSchema(t).safeParse(useLocalSearchParams());
  if (!params.success) return <Redirect href="/sign-in" />;
  return <SignInCodeScreen email={params.data.email} />;
}
