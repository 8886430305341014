import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { AppProviders } from '@/components/AppProviders';
import type { DateTimePickerProps } from '@/lib/adapters/types';

import {
  startTestPhone,
  type TestPhone,
  type TestPhoneOptions,
  waitUntilIdle,
} from '../stand-ins/testPhone';

function TextPicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

/** Renders the real routes at `path`, on a phone that talks to the fake server. */
export async function renderApp(path: string, options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await startTestPhone({
    ...options,
    adapters: {
      dateTimePicker: { presentation: 'dialog', Component: TextPicker },
      ...options.adapters,
    },
  });
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
  });
  await waitForSync();
  return phone;
}

/** Runs `action`, then waits for the commits, syncs and renders that it causes. */
export async function waitForSync(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await waitUntilIdle();
  });
}

/** Presses the control with this accessible name. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForSync();
}

/** Opens the date or time chip labelled `label` and sets `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressControl(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByLabelText(`${label} picker`), value);
  await waitForSync();
}
