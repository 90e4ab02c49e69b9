import { eventDetails, type WeddingEvent } from '@wedding/contract';
import { z } from 'zod';
import { t } from '../i18n';
import { dateOf, timeOf } from '../i18n/times';

export interface WallClock {
  date?: string;
  time?: string;
}

const wallClock = z
  .custom<WallClock>()
  .refine(({ date, time }) => date && time, t('eventForm.pickBoth'))
  .transform(({ date, time }) => `${date}T${time}`);

export const eventForm = eventDetails.extend({ localStart: wallClock, localEnd: wallClock });

const split = (text?: string): WallClock => (text ? { date: dateOf(text), time: timeOf(text) } : {});

export const toFormValues = (event?: WeddingEvent): z.input<typeof eventForm> => ({
  name: event?.name ?? '',
  venueName: event?.venueName ?? '',
  address: event?.address ?? '',
  diningEnabled: event?.diningEnabled ?? true,
  localStart: split(event?.localStart),
  localEnd: split(event?.localEnd),
});
