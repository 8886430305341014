import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/AppProviders';
import type { Adapters } from '@/lib/adapters/types';
import { createServices } from '@/lib/createServices';
import type { Services } from '@/lib/services';

/** Builds the app on `adapters`. `overlay` is rendered above every route. */
export function registerApp(adapters: Adapters, overlay?: ReactNode): Services {
  const services = createServices(adapters);
  const routes = require.context('./app');

  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
  return services;
}
