import { fullName } from '@wedding/contract';
import { Text } from 'react-native-paper';
import { layout } from '../assets/styles/layout';
import { AppButton } from '../components/AppButton';
import { Muted } from '../components/Muted';
import { Page } from '../components/Page';
import { t } from '../i18n';
import { formatPhone } from '../rules/typedValues';
import { useRead } from '../stores/reads';
import { signOut, userRead } from '../stores/session';

export function Profile() {
  const user = useRead(userRead()).data;
  return (
    <Page>
      <Text variant="headlineSmall" style={layout.centredText}>
        {user && fullName(user)}
      </Text>
      <Muted style={layout.centredText}>{user && formatPhone(user.phone)}</Muted>
      <AppButton icon="logout" label={t('account.signOut')} onPress={signOut} />
    </Page>
  );
}
