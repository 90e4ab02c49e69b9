import type { WeddingEvent } from '@wedding/contract';
import { View } from 'react-native';
import LaidTable from '../../assets/images/laid-table.svg';
import { layout } from '../../assets/styles/layout';
import { AppButton } from '../../components/AppButton';
import { TableCard } from '../../components/dining/TableCard';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/Page';
import { useToastedAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useOnline } from '../../stores/connection';
import { shareSeatingList } from '../../stores/tables';
import type { ViewProps } from './RequestsView';

export function TablesView({
  seating,
  event,
  eventFilter,
  summary,
  refresh,
  onAction,
}: Omit<ViewProps, 'eventId'> & { event?: WeddingEvent }) {
  const online = useOnline();
  const share = useToastedAction(shareSeatingList);
  return (
    <ListPage
      data={seating.tables.filter(({ eventId }) => eventId === event?.id)}
      initialNumToRender={5}
      refresh={refresh}
      ListHeaderComponent={
        event && (
          <View style={layout.stack}>
            <View style={layout.wrap}>
              {eventFilter}
              <AppButton
                look="tonal"
                icon="download"
                label={t('dashboard.seatingList')}
                busy={share.busy}
                disabled={!online}
                onPress={() => share.run(event)}
                style={layout.grow}
              />
            </View>
            {summary}
          </View>
        )
      }
      ListEmptyComponent={
        <EmptyState drawing={LaidTable} title={t('tables.empty')} hint={t('tables.emptyHintDashboard')} />
      }
      renderItem={({ item }) => (
        <TableCard table={item} online={online} onMove={(party) => onAction('seat', party)} />
      )}
    />
  );
}
