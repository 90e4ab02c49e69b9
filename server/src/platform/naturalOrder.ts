/** "2" before "10", and the same order whatever the database's collation. */
export const naturalOrder = new Intl.Collator('en', { numeric: true }).compare;
