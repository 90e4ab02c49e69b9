import { fits, statuses, type Reservation, type Status } from '@wedding/contract';
import keyBy from 'lodash/keyBy';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import LaidTable from '../../assets/images/laid-table.svg';
import { layout } from '../../assets/styles/layout';
import { useAppTheme } from '../../assets/styles/theme';
import { AppButton } from '../../components/AppButton';
import { RequestCard, type RequestAction } from '../../components/dining/RequestCard';
import { EmptyState } from '../../components/EmptyState';
import { FilterMenu } from '../../components/FilterMenu';
import { ListPage } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { SearchBox } from '../../components/SearchBox';
import type { Seating } from '../../hooks/useSeating';
import { useSteadyRows } from '../../hooks/useSteadyRows';
import { t } from '../../i18n';
import { personMatcher } from '../../rules/search';
import { roomiestTables } from '../../rules/seating';
import { useOnline } from '../../stores/connection';

export interface ViewProps {
  seating: Seating;
  eventId: string | undefined;
  eventFilter: ReactNode;
  summary: ReactNode;
  refresh(): Promise<void>;
  onAction(action: RequestAction, request: Reservation): void;
}

export function RequestsView({
  seating,
  eventId,
  eventFilter,
  summary,
  refresh,
  onAction,
  onAllEvents,
}: ViewProps & { onAllEvents(): void }) {
  const online = useOnline();
  const { colors } = useAppTheme();
  const [chosen, setStatus] = useState<Status | 'all'>();
  const [query, setQuery] = useState('');
  // Whoever is searched for at the door is usually seated already.
  const status = chosen ?? (query.trim() ? 'all' : 'pending');

  const matches = useMemo(() => {
    const isWanted = personMatcher(query);
    return (request: Reservation) =>
      (!eventId || request.eventId === eventId) &&
      (status === 'all' || request.status === status) &&
      (!request.guest || isWanted(request.guest));
  }, [eventId, status, query]);
  const { rows, lingering, tidy } = useSteadyRows(seating.requests, matches);
  const tablesById = useMemo(() => keyBy(seating.tables, 'id'), [seating.tables]);
  const roomiest = useMemo(() => roomiestTables(seating.tables), [seating.tables]);

  const header = (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {eventFilter}
        <FilterMenu
          title={t('dashboard.statusFilter')}
          icon="filter-variant"
          value={status}
          onChange={setStatus}
          options={[
            { value: 'all' as const, label: t('dashboard.allStatuses') },
            ...statuses.map((value) => ({ value, label: t(`status.${value}`) })),
          ]}
        />
      </View>
      <SearchBox label={t('common.searchPeople')} value={query} onChange={setQuery} />
      <View style={layout.row}>
        <View style={layout.fill}>{summary}</View>
        <RoundButton
          icon="broom"
          name={t('dashboard.tidy')}
          color={colors.primary}
          disabled={lingering === 0}
          onPress={tidy}
        />
      </View>
    </View>
  );

  function showEverything() {
    setStatus('all');
    onAllEvents();
  }

  const empty =
    seating.requests.length === 0 ? (
      <EmptyState drawing={LaidTable} title={t('dashboard.empty')} hint={t('dashboard.emptyHint')} />
    ) : (
      <EmptyState drawing={LaidTable} title={t('dashboard.noMatches')} hint={t('dashboard.noMatchesHint')}>
        {status !== 'all' || eventId ? (
          <AppButton look="tonal" label={t('dashboard.showAll')} onPress={showEverything} />
        ) : null}
      </EmptyState>
    );

  return (
    <ListPage
      data={rows}
      initialNumToRender={5}
      refresh={() => {
        tidy();
        return refresh();
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <RequestCard
          request={item}
          preferredLabel={tablesById[item.preferredTableId ?? '']?.label}
          fitsNowhere={
            item.status === 'pending' && !fits(item.partySize, roomiest.get(item.eventId) ?? { seatsFree: 0 })
          }
          online={online}
          onAction={onAction}
        />
      )}
    />
  );
}
