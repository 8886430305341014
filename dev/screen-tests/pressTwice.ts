import { fireEvent, screen } from '@testing-library/react-native';

import { waitForSync } from './renderApp';

/** Presses a button again before the first press has had any effect, as a double tap can. */
export async function pressTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await waitForSync(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
