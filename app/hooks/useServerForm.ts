import { zodResolver } from '@hookform/resolvers/zod';
import type { RefusalCode } from '@wedding/contract';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { Refused } from '../api/failure';
import { useAction } from './useAction';

interface Options<Typed extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Typed>;
  initial: Typed;
  /** An edit sends `edited` alone, so that someone else's change to another field survives. */
  save(values: Valid, edited: Partial<Valid>): Promise<unknown>;
  /** Refusals that are about one field, and belong beside it. */
  fieldOf?: Partial<Record<RefusalCode, Path<Typed>>>;
}

/** A form that is checked here, then by the server, with both kinds of error shown in place. */
export function useServerForm<Typed extends FieldValues, Valid extends FieldValues>(
  options: Options<Typed, Valid>,
) {
  const { schema, initial, save, fieldOf } = options;
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });

  function editedOf(values: Valid) {
    const before = schema.safeParse(form.formState.defaultValues).data;
    return pickBy(values, (value, name) => !isEqual(value, before?.[name])) as Partial<Valid>;
  }

  function showInPlace(error: unknown) {
    if (!(error instanceof Refused)) throw error;
    const { code, message, fields } = error.body;
    const field = fieldOf?.[code];
    const placed = Object.entries(field ? { [field]: message } : (fields ?? {})).filter(
      ([name]) => name in initial,
    );
    if (placed.length === 0) throw error;
    for (const [name, text] of placed)
      form.setError(name as Path<Typed>, { message: text }, { shouldFocus: true });
  }

  const { run, ...progress } = useAction(() =>
    form.handleSubmit((values) => save(values, editedOf(values)).catch(showInPlace))(),
  );
  const { control, getValues, setValue, formState } = form;
  return { control, getValues, setValue, isDirty: formState.isDirty, progress, submit: () => void run() };
}
