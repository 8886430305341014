import { type FieldPath, type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';

/**
 * Returns a form's values and a function that changes some of them. After a change, `liveFieldName`
 * is validated at once, and the other fields once the form has been submitted.
 */
export function useFormValues<Values extends FieldValues>(
  { control, formState, setValues, trigger }: UseFormReturn<Values>,
  liveFieldName: FieldPath<Values>,
): [Values, (changes: Partial<Values>) => void] {
  const values = useWatch({ control, compute: (current: Values) => current });
  const { isSubmitted } = formState;

  function changeValues(changes: Partial<Values>): void {
    setValues(changes, { shouldDirty: true });
    void trigger(isSubmitted ? undefined : liveFieldName);
  }

  return [values, changeValues];
}
