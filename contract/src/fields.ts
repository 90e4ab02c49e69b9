import { z } from 'zod';

// PostgreSQL cannot store NUL, and half a surrogate pair does not survive UTF-8.
const unstorable = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
const visible = /[^\s\p{Cf}]/u;

export const characterCount = (value: string) => [...value].length;

function boundedText(label: string, max: number, tidy: (value: string) => string) {
  return z
    .string({ error: (issue) => (issue.input == null ? `${label} is required.` : `${label} must be text.`) })
    .overwrite((value) => tidy(value.normalize('NFC')).trim())
    .refine((value) => !unstorable.test(value), `${label} holds a character that cannot be saved.`)
    .refine((value) => characterCount(value) <= max, `${label} can be at most ${max} characters.`)
    .meta({ maxLength: max });
}

/** Required text on one line. Pasted line breaks and runs of spaces become one space. */
export const line = (label: string, max: number) =>
  boundedText(label, max, (value) => value.replace(/\s+/g, ' ')).refine(
    (value) => visible.test(value),
    `${label} is required.`,
  );

/** Text that may be empty or span lines. */
export const paragraph = (label: string, max: number) =>
  boundedText(label, max, (value) => value.replace(/\r\n?/g, '\n'));

export function wholeNumber(label: string, max: number) {
  const error = `${label} must be a whole number from 1 to ${max}.`;
  return z.int({ error }).min(1, { error }).max(max, { error });
}

export const idOf = (error: string) => z.string({ error }).regex(/^[^\0]{1,100}$/, { error });
export const id = idOf('This is not an id.');

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ nextCursor: z.string().nullable() });
export const pageQuery = z.object({ cursor: idOf('This is not a cursor from an earlier page.').optional() });

export interface List<Item> {
  items: Item[];
}
export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}
