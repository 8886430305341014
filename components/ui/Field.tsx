import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  // iOS has no live regions, so the error is announced explicitly.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" tone="danger">
      {message}
    </Text>
  );
}

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </Column>
  );
}
