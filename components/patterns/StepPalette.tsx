import { useRouter } from 'expo-router';
import Delete from 'lucide-react-native/icons/delete';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Button, IconButton, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import type { Draft } from '@/lib/domain/edits';
import type { ShiftType } from '@/lib/domain/rows';
import type { StepType } from '@/lib/forms/patternDraft';
import { playSelectionHaptic } from '@/lib/haptics';

function NewTypeButton({ isLabelled }: { isLabelled: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const label = t('shifts.types.newSpoken');
  const openEditor = () => router.push('/edit/shift-type');

  if (!isLabelled) return <IconButton icon={Plus} label={label} onPress={openEditor} />;
  return (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('patterns.palette.shiftType')}
      accessibilityLabel={label}
      onPress={openEditor}
    />
  );
}

interface StepPaletteProps {
  shiftTypes: readonly Draft<ShiftType>[];
  /** The step to replace or remove. Null appends, and removes the last step. */
  selectedIndex: number | null;
  canCreateType: boolean;
  canPick: boolean;
  canRemove: boolean;
  onPick: (step: string | null) => void;
  onRemove: () => void;
}

export function StepPalette({
  shiftTypes,
  selectedIndex,
  canCreateType,
  canPick,
  canRemove,
  onPick,
  onRemove,
}: StepPaletteProps): ReactElement {
  const { t } = useTranslation();
  const mode = selectedIndex === null ? 'append' : 'replace';
  const number = (selectedIndex ?? 0) + 1;

  function pickType(stepType: StepType): void {
    playSelectionHaptic();
    onPick(stepType?.id ?? null);
  }

  return (
    <Row gap="xs" style={styles.palette}>
      <Row style={styles.title}>
        <Text variant="secondary">{t(`patterns.palette.${mode}.title`, { number })}</Text>
      </Row>
      <Row gap="xs" fills wraps>
        {[...shiftTypes, null].map((stepType) => (
          <Touchable
            key={stepType?.id ?? 'off'}
            label={t(`patterns.palette.${mode}.pick`, {
              number,
              name: stepType?.name ?? t('common.off'),
            })}
            disabled={!canPick}
            onPress={() => pickType(stepType)}
          >
            <ShiftTile shiftType={stepType} style={styles.tile} />
          </Touchable>
        ))}
        {canCreateType && <NewTypeButton isLabelled={shiftTypes.length === 0} />}
      </Row>
      <IconButton
        variant="plain"
        icon={mode === 'append' ? Delete : Trash2}
        label={t(`patterns.palette.${mode}.remove`, { number })}
        isDisabled={!canRemove}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  palette: { alignItems: 'flex-start', marginRight: -SPACING.md },
  title: { minWidth: 40, height: MIN_TOUCH_SIZE },
  tile: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.round },
});
