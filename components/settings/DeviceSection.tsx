import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow, RowGroup, SectionTitle, SelectRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

import { SyncRow } from './SyncRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'es'] as const;

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices().stores;
  const { appearance, language } = useStore(preferences);

  return (
    <>
      <SectionTitle title={t('settings.device.title')} />
      <RowGroup>
        <SelectRow
          icon={SunMoon}
          title={t('settings.device.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.device.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => preferences.setState({ appearance: value })}
        />
        <SelectRow
          icon={Languages}
          title={t('settings.device.language')}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`settings.device.languages.${value}`),
          }))}
          value={language}
          onChange={(value) => preferences.setState({ language: value })}
        />
        <SyncRow />
        <ListRow
          icon={Info}
          title={t('settings.device.version')}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
    </>
  );
}
