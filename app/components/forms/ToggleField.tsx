import { useController, type FieldValues } from 'react-hook-form';
import { Toggle } from '../Toggle';
import type { FieldProps } from './field';

export function ToggleField<Typed extends FieldValues, Valid>({
  control,
  name,
  label,
}: FieldProps<Typed, Valid, boolean> & { label: string }) {
  const { field } = useController({ control, name });
  return <Toggle label={label} value={field.value} onChange={field.onChange} />;
}
