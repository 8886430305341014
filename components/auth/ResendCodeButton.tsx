import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldError } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCountdown } from '@/hooks/useCountdown';
import { useRequest } from '@/hooks/useRequest';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
}

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { account, adapters } = useServices();
  const request = useRequest();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  async function resendCode(): Promise<void> {
    if (!(await request.run(() => account.requestCode(email)))) return;
    restart();
    adapters.showToast({ text: t('auth.code.resent') });
    onCodeSent();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={
          isWaiting ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')
        }
        isDisabled={isWaiting}
        isBusy={request.isPending}
        onPress={resendCode}
      />
      <FieldError message={request.errorMessage} />
    </>
  );
}
