import { fits, tableName, type DiningTable } from '@wedding/contract';
import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionDialog';
import { ChoiceList, searchableAbove } from '../../components/ChoiceList';
import { LostRaceDialog } from '../../components/dining/LostRaceDialog';
import { guestName } from '../../components/dining/RequestCard';
import { Muted } from '../../components/Muted';
import { SearchBox } from '../../components/SearchBox';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { textMatcher } from '../../rules/search';
import { rankTables } from '../../rules/seating';
import { useOnline } from '../../stores/connection';
import { useDecision, type DecisionProps } from './decision';

/** Picks the table for a pending party, or another one for a seated party. */
export function SeatDialog({ tables, ...props }: DecisionProps & { tables: DiningTable[] }) {
  const { request, onClose } = props;
  const online = useOnline();
  // Ranked once: the counts stay live, but the rows do not move while the manager is choosing.
  const [{ orderedIds, bestFitId, suggestedId }] = useState(() => rankTables(request, tables));
  const [tableId, setTableId] = useState(suggestedId);
  const [query, setQuery] = useState('');

  const { send, checking, winner } = useDecision(props);
  const { run, ...progress } = useAction((to: string) =>
    send(
      request.tableId
        ? { action: 'move', fromTableId: request.tableId, tableId: to }
        : { action: 'accept', tableId: to },
    ),
  );
  if (winner) return <LostRaceDialog winner={winner} onClose={onClose} />;

  function toChoice(table: DiningTable) {
    const fit = fits(request.partySize, table);
    const facts = [
      t('dashboard.freeOf', { free: table.seatsFree, seats: table.seats }),
      !fit && t('dashboard.tooSmall'),
      fit && table.id === bestFitId && t('dashboard.bestFit'),
      table.id === request.preferredTableId && t('dashboard.preferred'),
    ];
    return { value: table.id, label: tableName(table.label), detail: facts.filter(Boolean).join(' · ') };
  }

  const byId = keyBy(tables, 'id');
  const matches = textMatcher(query);
  const choices = orderedIds
    .flatMap((id) => byId[id] ?? [])
    .map(toChoice)
    .filter(({ label }) => matches(label));
  const picked = choices.find(({ value }) => value === tableId)?.value;
  const title = t('dashboard.pickFor', { name: guestName(request) });

  return (
    <ActionDialog
      title={title}
      yes={t('dashboard.confirm')}
      onYes={() => picked && run(picked)}
      disabled={!online || !picked}
      ownScrolling
      {...{ onClose, progress, checking }}
    >
      <Muted>
        {[
          t('dining.party', { count: request.partySize }),
          bestFitId ? request.eventName : t('dashboard.fitsNowhere'),
        ].join(' · ')}
      </Muted>
      {orderedIds.length > searchableAbove ? (
        <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
      ) : null}
      <ChoiceList
        title={title}
        choices={choices}
        value={tableId}
        onChange={setTableId}
        whenEmpty={t(query ? 'common.noMatches' : 'dashboard.noTables')}
      />
    </ActionDialog>
  );
}
