import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field';
import { OutlinedInput, type InputProps } from './OutlinedInput';

export function TextField<Typed extends FieldValues, Valid>({
  control,
  name,
  ...input
}: FieldProps<Typed, Valid, string | null | undefined> & InputProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <OutlinedInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}
