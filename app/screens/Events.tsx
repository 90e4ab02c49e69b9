import Calendar from '../assets/images/calendar.svg';
import { EmptyState } from '../components/EmptyState';
import { ListPage } from '../components/Page';
import { Pending } from '../components/Pending';
import { TwoLineRow } from '../components/TwoLineRow';
import { useEvents } from '../hooks/useEvents';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/times';
import { useWedding } from '../stores/weddings';

export function Events() {
  const { role } = useWedding();
  const events = useEvents();
  if (!events.data) return <Pending {...events} />;
  return (
    <ListPage
      data={events.data}
      refresh={events.refresh}
      ListEmptyComponent={
        <EmptyState
          drawing={Calendar}
          title={t('events.empty')}
          hint={t(role === 'manager' ? 'events.emptyHintManager' : 'events.emptyHint')}
        />
      }
      renderItem={({ item }) => (
        <TwoLineRow
          icon="calendar-heart"
          title={item.name}
          lines={[item.venueName, formatDateTime(item.localStart)]}
        />
      )}
    />
  );
}
