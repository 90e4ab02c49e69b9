import type { WeddingEvent } from '@wedding/contract';
import type { ComponentType } from 'react';
import Calendar from '../assets/images/calendar.svg';
import { EmptyState } from '../components/EmptyState';
import { Pending } from '../components/Pending';
import { useEvents } from '../hooks/useEvents';
import { t } from '../i18n';

export interface EventProps {
  event: WeddingEvent;
}

/** Makes a screen of a page about one event, which may still be loading or be deleted while it is open. */
export const forEvent = (EventPage: ComponentType<EventProps>) =>
  function EventScreen({ route }: { route: { params: { eventId: string } } }) {
    const events = useEvents();
    if (!events.data) return <Pending {...events} />;
    const event = events.data.find(({ id }) => id === route.params.eventId);
    return event ? <EventPage event={event} /> : <EmptyState drawing={Calendar} title={t('events.gone')} />;
  };
