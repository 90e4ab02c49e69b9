import { eventsRead } from '../stores/events';
import { useRead } from '../stores/reads';
import { useWedding } from '../stores/weddings';

export const useEvents = () => useRead(eventsRead(useWedding().id));
