import { fireEvent, screen } from '@testing-library/react-native';

import { waitForSync } from './renderApp';

/** Replaces the content of the field labelled `label`, and waits for what that causes. */
export async function typeText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await waitForSync(() => fireEvent.changeText(field, text));
}
