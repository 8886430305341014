import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import {
  type CareWindowValues,
  STARTING_POINT_KEYS,
  STARTING_POINTS,
} from '@/lib/forms/careWindowForm';

interface StartingPointChipsProps {
  /** The label in the form. A starting point replaces it unless the user typed it. */
  name: string;
  onChange: (changes: Partial<CareWindowValues>) => void;
}

export function StartingPointChips({ name, onChange }: StartingPointChipsProps): ReactElement {
  const { t } = useTranslation();
  const startingPoints = STARTING_POINT_KEYS.map((key) => ({
    label: t(`care.startingPoints.${key}`),
    times: STARTING_POINTS[key],
  }));
  const isNameTyped = name.trim() !== '' && startingPoints.every(({ label }) => label !== name);

  return (
    <Row wraps>
      {startingPoints.map(({ label, times }) => (
        <Chip
          key={label}
          label={label}
          isSelected={label === name}
          onPress={() => onChange({ ...times, name: isNameTyped ? name : label })}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: SPACING.xs },
});
