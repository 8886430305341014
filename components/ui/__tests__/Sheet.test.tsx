import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';

async function dragSheet(release) {
  await renderApp('/settings');
  await pressControl(/^Appearance/);
  await waitForSync(() => {
    fireGestureHandler(getByGestureTestId('drag-to-close'), [
      { state: State.ACTIVE, ...release },
      { state: State.END, ...release },
    ]);
    // `scheduleOnRN` queues a microtask, which the router's fake timers hold.
    jest.runAllTicks();
  });
}

test.each([
  ['long', { translationY: 120, velocityY: 0 }],
  ['fast', { translationY: 30, velocityY: 900 }],
])('a %s drag closes the sheet', async (_kind, release) => {
  await dragSheet(release);

  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
});

test('a short, slow drag leaves the sheet open', async () => {
  await dragSheet({ translationY: 30, velocityY: 0 });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
});
