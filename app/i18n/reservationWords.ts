import { tableName, type HistoryEntry, type Reservation } from '@wedding/contract';
import { t } from '.';

/** What a guest reads in large type. */
export function answerFor({ status, tableLabel, rejectReason, cancelCause }: Reservation) {
  switch (status) {
    case 'pending':
      return t('dining.answer.pending');
    case 'confirmed':
      return tableName(tableLabel ?? '');
    case 'rejected':
      return rejectReason ?? t('dining.answer.noReason');
    case 'cancelled':
      return t(`dining.answer.cancelled.${cancelCause ?? 'guest'}`);
  }
}

/** How a request stands and who saw to it, for a manager. */
export function outcomeOf({ status, tableLabel, rejectReason, cancelCause, decidedByName }: Reservation) {
  const name = decidedByName ?? t('dining.formerManager');
  switch (status) {
    case 'pending':
      return t('dining.outcome.pending');
    case 'confirmed':
      return t('dining.outcome.confirmed', { name, table: tableName(tableLabel ?? '') });
    case 'rejected':
      return rejectReason
        ? t('dining.outcome.rejectedBecause', { name, reason: rejectReason })
        : t('dining.outcome.rejected', { name });
    case 'cancelled':
      return t(`dining.outcome.cancelled.${cancelCause ?? 'guest'}`);
  }
}

export const stepOf = ({ action, actorName, tableLabel }: HistoryEntry) =>
  t(`history.${action}`, {
    name: actorName ?? t('history.formerMember'),
    table: tableName(tableLabel ?? ''),
  });
