import { fullName, type Member } from '@wedding/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../assets/styles/layout';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Muted } from '../../components/Muted';
import { ListPage } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Pending } from '../../components/Pending';
import { RoundButton } from '../../components/RoundButton';
import { SearchBox } from '../../components/SearchBox';
import { Toggle } from '../../components/Toggle';
import { useToastedAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { t } from '../../i18n';
import { personMatcher } from '../../rules/search';
import { formatPhone } from '../../rules/typedValues';
import { useOnline } from '../../stores/connection';
import { useRead } from '../../stores/reads';
import { useSession } from '../../stores/session';
import { membersRead, removeMember, setRole, useWedding } from '../../stores/weddings';

function MemberRow({ member }: { member: Member }) {
  const weddingId = useWedding().id;
  const online = useOnline();
  const isMe = useSession((session) => session.userId) === member.userId;
  const { dialog, open, close } = useDialog<{ kind: 'stepDown' | 'remove' }>();
  const change = useToastedAction((manager: boolean) =>
    setRole(weddingId, member.userId, manager ? 'manager' : 'guest'),
  );
  const name = fullName(member);

  return (
    <Panel role="group" aria-label={name} style={layout.wrap}>
      <View style={[layout.grow, layout.shrink, { flexBasis: 120 }]}>
        <Text variant="titleSmall">{name}</Text>
        <Muted small>{formatPhone(member.phone)}</Muted>
      </View>
      <Toggle
        label={t('manage.manager')}
        name={t('manage.managerSwitch', { name })}
        value={member.role === 'manager'}
        disabled={!online || change.busy}
        onChange={isMe ? () => open({ kind: 'stepDown' }) : change.run}
      />
      <RoundButton
        icon="account-remove-outline"
        name={t('manage.removeNamed', { name })}
        disabled={!online || isMe}
        onPress={() => open({ kind: 'remove' })}
      />
      {dialog?.kind === 'remove' ? (
        <ConfirmDialog
          title={t('manage.removeTitle', { name })}
          body={t('manage.removeBody')}
          yes={t('manage.remove')}
          action={() => removeMember(weddingId, member.userId)}
          onClose={close}
        />
      ) : null}
      {dialog?.kind === 'stepDown' ? (
        <ConfirmDialog
          title={t('manage.stepDownTitle')}
          body={t('manage.stepDownBody')}
          yes={t('manage.stepDown')}
          action={() => setRole(weddingId, member.userId, 'guest')}
          onClose={close}
        />
      ) : null}
    </Panel>
  );
}

export function Members() {
  const members = useRead(membersRead(useWedding().id));
  const [query, setQuery] = useState('');
  if (!members.data) return <Pending {...members} />;
  return (
    <ListPage
      data={members.data.filter(personMatcher(query))}
      keyExtractor={({ userId }) => userId}
      refresh={members.refresh}
      ListHeaderComponent={<SearchBox label={t('common.searchPeople')} value={query} onChange={setQuery} />}
      ListEmptyComponent={<Muted>{t('common.noMatches')}</Muted>}
      renderItem={({ item }) => <MemberRow member={item} />}
    />
  );
}
