import type { Reservation } from '@wedding/contract';
import { useCallback, useState } from 'react';
import type { RequestAction } from '../../components/dining/RequestCard';
import { Totals } from '../../components/dining/Totals';
import { FilterMenu } from '../../components/FilterMenu';
import { Pending } from '../../components/Pending';
import { openDialer } from '../../device/dialer';
import { toast } from '../../device/toast';
import { useDialog } from '../../hooks/useDialog';
import { useEvents } from '../../hooks/useEvents';
import { useSeating } from '../../hooks/useSeating';
import { t } from '../../i18n';
import { requestsRead } from '../../stores/reservations';
import { useWedding } from '../../stores/weddings';
import { DataAge } from './DataAge';
import { HistoryDialog } from './HistoryDialog';
import { RejectDialog } from './RejectDialog';
import { RequestsView } from './RequestsView';
import { SeatDialog } from './SeatDialog';
import { TablesView } from './TablesView';

export function Dashboard({ view }: { view: 'requests' | 'tables' }) {
  const weddingId = useWedding().id;
  const { data: seating, error, refresh } = useSeating(weddingId);
  const allEvents = useEvents().data ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const { dialog, open, close: onClose } = useDialog<{ action: RequestAction; request: Reservation }>();

  const onAction = useCallback(
    (action: RequestAction, request: Reservation) => {
      if (action !== 'call') return open({ action, request });
      openDialer(request.guest?.phone ?? '').catch(() => toast(t('dashboard.noDialer')));
    },
    [open],
  );

  if (!seating) return <Pending error={error} refresh={refresh} />;

  const inUse = new Set([...seating.requests, ...seating.tables].map(({ eventId }) => eventId));
  const events = allEvents.filter(({ id, diningEnabled }) => diningEnabled || inUse.has(id));
  // Tables belong to one event, so their view has no "all".
  const event = events.find(({ id }) => id === chosenId) ?? (view === 'tables' ? events[0] : undefined);
  const ofEvent = <Row extends { eventId: string }>(rows: Row[]) =>
    rows.filter((row) => !event || row.eventId === event.id);
  const allEventsOption = view === 'requests' ? [{ value: undefined, label: t('dashboard.allEvents') }] : [];

  const shared = {
    seating,
    refresh,
    onAction,
    eventFilter: (
      <FilterMenu<string | undefined>
        title={t('dashboard.eventFilter')}
        icon="calendar"
        value={event?.id}
        onChange={setChosenId}
        options={[...allEventsOption, ...events.map(({ id, name }) => ({ value: id, label: name }))]}
      />
    ),
    summary: (
      <>
        <Totals requests={ofEvent(seating.requests)} tables={ofEvent(seating.tables)} />
        <DataAge read={requestsRead(weddingId)} />
      </>
    ),
  };

  return (
    <>
      {view === 'requests' ? (
        <RequestsView {...shared} eventId={event?.id} onAllEvents={() => setChosenId(undefined)} />
      ) : (
        <TablesView {...shared} event={event} />
      )}
      {dialog?.action === 'seat' ? (
        <SeatDialog request={dialog.request} tables={seating.tables} onClose={onClose} />
      ) : null}
      {dialog?.action === 'reject' ? <RejectDialog request={dialog.request} onClose={onClose} /> : null}
      {dialog?.action === 'history' ? <HistoryDialog reservation={dialog.request} onClose={onClose} /> : null}
    </>
  );
}
