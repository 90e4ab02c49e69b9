import type { ErrorBody } from '@wedding/contract';
import { t } from '../i18n';

/** The server answered, and the answer was no. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

/** No usable answer came, so a write may or may not have been carried out. */
export class Unanswered extends Error {
  constructor(readonly kind: 'timeout' | 'unreachable' | 'unknown') {
    super(t(`connection.${kind}`));
  }
}

export const messageOf = (error: unknown) =>
  error instanceof Refused || error instanceof Unanswered ? error.message : t('connection.unexpected');
