import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, space } from '../../assets/styles/layout';
import { AppButton } from '../../components/AppButton';
import { Muted } from '../../components/Muted';
import { Panel } from '../../components/Panel';
import { serverAddress } from '../../device/serverAddress';
import { shareText } from '../../device/sharing';
import { toast } from '../../device/toast';
import { t } from '../../i18n';
import { useWedding } from '../../stores/weddings';

async function copy(text: string, confirmation: string) {
  toast((await setStringAsync(text)) ? confirmation : t('manage.copyFailed'));
}

export function JoinCodePanel() {
  const { title, joinCode: code = '' } = useWedding();

  async function share() {
    const invitation = t('manage.invitation', { title, code, address: `${serverAddress}/app/` });
    if (!(await shareText(invitation))) await copy(invitation, t('manage.invitationCopied'));
  }

  return (
    <Panel>
      <Muted style={layout.centredText}>{t('manage.codeHint')}</Muted>
      <Text
        testID="join-code"
        variant="headlineLarge"
        selectable
        style={[layout.centredText, { letterSpacing: space.xs }]}
      >
        {code}
      </Text>
      <View style={layout.wrap}>
        <AppButton
          look="tonal"
          icon="content-copy"
          label={t('manage.copy')}
          onPress={() => copy(code, t('manage.copied'))}
          style={layout.grow}
        />
        <AppButton
          look="tonal"
          icon="share-variant"
          label={t('manage.share')}
          onPress={share}
          style={layout.grow}
        />
      </View>
    </Panel>
  );
}
