import type { Page } from '@wedding/contract';

/** `rows` is read with a limit of `size + 1`; the extra row shows that another page follows. */
export function toPage<Row extends { id: string }>(rows: Row[], size: number): Page<Row> {
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? (items.at(-1)?.id ?? null) : null };
}
