import { isActive, takesRequests, type Reservation, type WeddingEvent } from '@wedding/contract';
import orderBy from 'lodash/orderBy';
import LaidTable from '../../assets/images/laid-table.svg';
import { layout } from '../../assets/styles/layout';
import { AppButton } from '../../components/AppButton';
import { OwnReservationCard } from '../../components/dining/OwnReservationCard';
import { EmptyState } from '../../components/EmptyState';
import { Muted } from '../../components/Muted';
import { ListPage } from '../../components/Page';
import { Pending } from '../../components/Pending';
import { useDialog } from '../../hooks/useDialog';
import { useEvents } from '../../hooks/useEvents';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/times';
import { useOnline } from '../../stores/connection';
import { useRead } from '../../stores/reads';
import { ownReservationsRead } from '../../stores/reservations';
import { useWedding } from '../../stores/weddings';
import { CancelDialog } from './CancelDialog';
import { DataAge } from './DataAge';
import { HistoryDialog } from './HistoryDialog';
import { NewRequestDialog } from './NewRequestDialog';

type Dialog =
  | { kind: 'new'; events: [WeddingEvent, ...WeddingEvent[]] }
  | { kind: 'cancel' | 'history'; reservation: Reservation };

export function OwnReservations() {
  const read = ownReservationsRead(useWedding().id);
  const own = useRead(read);
  const events = useEvents().data;
  const [online, now] = [useOnline(), useNow()];
  const { dialog, open, close } = useDialog<Dialog>();
  if (!own.data) return <Pending {...own} />;

  const held = new Set(own.data.filter(({ status }) => isActive(status)).map(({ eventId }) => eventId));
  const taking = events?.filter((event) => takesRequests(event, now));
  const [first, ...others] = taking?.filter(({ id }) => !held.has(id)) ?? [];

  // The cancel dialog must name the table if one is given while it is open.
  const latest = (shown: Reservation) => own.data?.find(({ id }) => id === shown.id) ?? shown;

  function occasionOf({ eventId }: Reservation) {
    const event = events?.find(({ id }) => id === eventId);
    return event && `${formatDateTime(event.localStart)} · ${event.venueName}`;
  }

  return (
    <>
      <ListPage
        // What still counts comes first: it is what a guest at the door is looking for.
        data={orderBy(own.data, [({ status }) => isActive(status), 'createdAt'], ['desc', 'desc'])}
        refresh={own.refresh}
        ListHeaderComponent={online ? null : <DataAge read={read} />}
        ListEmptyComponent={
          <EmptyState drawing={LaidTable} title={t('dining.empty')} hint={t('dining.emptyHint')} />
        }
        renderItem={({ item: reservation }) => (
          <OwnReservationCard
            reservation={reservation}
            occasion={occasionOf(reservation)}
            online={online}
            onHistory={() => open({ kind: 'history', reservation })}
            onCancel={() => open({ kind: 'cancel', reservation })}
          />
        )}
        actions={
          <>
            {taking && !first ? (
              <Muted small style={layout.centredText}>
                {t(taking.length > 0 ? 'dining.allAsked' : 'dining.closed')}
              </Muted>
            ) : null}
            <AppButton
              icon="plus"
              label={t('dining.newRequest')}
              disabled={!online || !first}
              onPress={() => first && open({ kind: 'new', events: [first, ...others] })}
            />
          </>
        }
      />
      {dialog?.kind === 'new' ? <NewRequestDialog events={dialog.events} onClose={close} /> : null}
      {dialog?.kind === 'cancel' ? (
        <CancelDialog reservation={latest(dialog.reservation)} onClose={close} />
      ) : null}
      {dialog?.kind === 'history' ? <HistoryDialog reservation={dialog.reservation} onClose={close} /> : null}
    </>
  );
}
