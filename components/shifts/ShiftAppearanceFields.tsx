import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { ShiftTile } from '@/components/schedule/ShiftChip';
import {
  Card,
  ColourPicker,
  Column,
  Divider,
  FieldError,
  Row,
  Text,
  TextField,
} from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import type { ShiftType } from '@/lib/domain/rows';
import type { ShiftTypeValues } from '@/lib/forms/shiftTypeForm';
import { suggestShiftCode } from '@/lib/forms/suggestShiftCode';

interface CodeRowProps {
  control: Control<ShiftTypeValues>;
  colour: ShiftType['colour'];
  otherTypes: readonly ShiftType[];
  onEdit: () => void;
}

function CodeRow({ control, colour, otherTypes, onEdit }: CodeRowProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = usePalette().tints.danger.foreground;
  const { field, fieldState } = useController({ control, name: 'code' });
  const { ref, value, onChange } = field;
  const code = value.trim();
  const typeWithSameCode = otherTypes.find((shiftType) => shiftType.code === code);

  function changeCode(text: string): void {
    onEdit();
    onChange(text);
  }

  return (
    <>
      <Row gap="md">
        <ShiftTile shiftType={{ code, colour }} />
        <Column fills>
          <Text variant="bodyStrong">{t('shifts.editor.code')}</Text>
          <Text variant="secondary">
            {typeWithSameCode
              ? t('shifts.editor.codeInUse', { name: typeWithSameCode.name })
              : t('shifts.editor.codeHint')}
          </Text>
        </Column>
        <TextField
          ref={ref}
          label={t('shifts.editor.code')}
          isLabelHidden
          value={value}
          onChangeText={changeCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          style={[styles.code, fieldState.invalid && { borderColor }]}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

interface ShiftAppearanceFieldsProps {
  control: Control<ShiftTypeValues>;
  values: ShiftTypeValues;
  otherTypes: readonly ShiftType[];
  isNew: boolean;
  onChange: (changes: Partial<ShiftTypeValues>) => void;
}

/** The name, code and colour. A new type's code follows its name until the user types one. */
export function ShiftAppearanceFields({
  control,
  values,
  otherTypes,
  isNew,
  onChange,
}: ShiftAppearanceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isCodeSuggested, setIsCodeSuggested] = useState(isNew);

  function updateSuggestedCode(name: string): void {
    if (!isCodeSuggested) return;
    const usedCodes = otherTypes.map(({ code }) => code);
    onChange({ code: suggestShiftCode(name, usedCodes) });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        variant="title"
        label={t('shifts.editor.name')}
        isLabelHidden
        placeholder={t('shifts.editor.namePlaceholder')}
        returnKeyType="done"
        onChangeText={updateSuggestedCode}
      />
      <Card>
        <CodeRow
          control={control}
          colour={values.colour}
          otherTypes={otherTypes}
          onEdit={() => setIsCodeSuggested(false)}
        />
        <Divider />
        <ColourPicker value={values.colour} onChange={(colour) => onChange({ colour })} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  code: { width: 76, paddingHorizontal: SPACING.xs, fontWeight: '600', textAlign: 'center' },
});
