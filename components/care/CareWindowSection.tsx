import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconDisc,
  ListRow,
  RowGroup,
  SectionTitle,
  Sheet,
} from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useToday } from '@/hooks/useNow';
import type { CareWindow, WindowEntity } from '@/lib/domain/careWindows';
import { listWindows } from '@/lib/domain/queries/care';

import { CareWindowRow } from './CareWindowRow';
import { WINDOW_APPEARANCE } from './windowAppearance';

interface CareWindowSectionProps {
  entity: WindowEntity;
  /** Shown while there is no current window. */
  emptyContent: ReactNode;
}

export function CareWindowSection({ entity, emptyContent }: CareWindowSectionProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { current, past } = listWindows(useHouseholdView(), entity, useToday());
  const [isPastOpen, setIsPastOpen] = useState(false);
  const { editorPath } = WINDOW_APPEARANCE[entity];

  function renderRow(window: CareWindow): ReactElement {
    function openEditor(): void {
      setIsPastOpen(false);
      router.push({ pathname: editorPath, params: { id: window.id } });
    }
    return <CareWindowRow key={window.id} window={window} onPress={openEditor} />;
  }

  return (
    <>
      <SectionTitle
        title={t(`care.${entity}.sectionTitle`)}
        action={
          <Button
            variant="secondary"
            icon={Plus}
            label={t('common.add')}
            accessibilityLabel={t(`care.${entity}.add`)}
            onPress={() => router.push(editorPath)}
          />
        }
      />
      {current.length === 0 && emptyContent}
      {current.length + past.length > 0 && (
        <RowGroup>
          {current.map(renderRow)}
          {past.length > 0 && (
            <ListRow
              leading={<IconDisc icon={RotateCcwClock} tint="neutral" />}
              title={t(`care.${entity}.past`)}
              value={String(past.length)}
              onPress={() => setIsPastOpen(true)}
            />
          )}
        </RowGroup>
      )}
      {isPastOpen && (
        <Sheet isFullHeight title={t(`care.${entity}.past`)} onClose={() => setIsPastOpen(false)}>
          <Card style={styles.pastCard}>
            <FlatList
              data={past}
              renderItem={({ item }) => renderRow(item)}
              ItemSeparatorComponent={Divider}
              contentContainerStyle={styles.pastRows}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pastCard: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  pastRows: { paddingHorizontal: SPACING.lg },
});
