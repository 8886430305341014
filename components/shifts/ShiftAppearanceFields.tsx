import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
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
import type { ShiftType } from '@/lib/domain/rows';
import type { ShiftTypeValues } from '@/lib/forms/shiftTypeForm';
import { suggestShiftCode } from '@/lib/forms/suggestShiftCode';

interface ShiftAppearanceFieldsProps {
  form: UseFormReturn<ShiftTypeValues>;
  otherTypes: readonly ShiftType[];
  isNew: boolean;
}

/** The name, code and colour. A new type's code follows its name until the user types one. */
export function ShiftAppearanceFields({
  form: { control, setValue },
  otherTypes,
  isNew,
}: ShiftAppearanceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isCodeSuggested, setIsCodeSuggested] = useState(isNew);
  const { field: colour } = useController({ control, name: 'colour' });
  const { field: code, fieldState } = useController({ control, name: 'code' });
  const typeWithSameCode = otherTypes.find((shiftType) => shiftType.code === code.value.trim());

  function updateSuggestedCode(name: string): void {
    if (!isCodeSuggested) return;
    const usedCodes = otherTypes.map((shiftType) => shiftType.code);
    setValue('code', suggestShiftCode(name, usedCodes), { shouldValidate: fieldState.invalid });
  }

  function changeCode(text: string): void {
    setIsCodeSuggested(false);
    code.onChange(text);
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
        <Row gap="md">
          <ShiftTile shiftType={{ code: code.value.trim(), colour: colour.value }} />
          <Column fills>
            <Text variant="bodyStrong">{t('shifts.editor.code')}</Text>
            <Text variant="secondary">
              {typeWithSameCode
                ? t('shifts.editor.codeInUse', { name: typeWithSameCode.name })
                : t('shifts.editor.codeHint')}
            </Text>
          </Column>
          <TextField
            ref={code.ref}
            label={t('shifts.editor.code')}
            isLabelHidden
            value={code.value}
            onChangeText={changeCode}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            style={styles.code}
          />
        </Row>
        <FieldError message={fieldState.error?.message} />
        <Divider />
        <ColourPicker value={colour.value} onChange={colour.onChange} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  code: { width: 76, paddingHorizontal: SPACING.xs, fontWeight: '600', textAlign: 'center' },
});
