import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LocaleProvider } from '@/contexts/LocaleContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Services } from '@/lib/services';

import { SystemAppearance } from './SystemAppearance';

/** Runs `services` for as long as it is mounted, and provides them to the routes. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  useEffect(() => {
    void services.start();
    return () => services.stop();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <LocaleProvider>
          <ThemeProvider>
            <SystemAppearance />
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </LocaleProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
