import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Only what was edited is sent, so another manager's change to another field survives. */
export const editedFields = <Values extends object>(
  values: Values,
  original: Partial<Record<keyof Values, unknown>>,
) => pickBy(values, (value, key) => !isEqual(value, original[key as keyof Values])) as Partial<Values>;
