import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a control to the field of a form that holds a `Value`. */
export interface FieldProps<Typed extends FieldValues, Valid, Value> {
  control: Control<Typed, unknown, Valid>;
  name: FieldPathByValue<Typed, Value>;
}
