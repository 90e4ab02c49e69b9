import { View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { openSettings } from '../../device/access';
import type { PictureOrigin } from '../../device/picker';
import { t } from '../../i18n';
import { AppButton } from '../AppButton';
import { Muted } from '../Muted';
import { ErrorText } from '../Problem';

export const AccessDenied = ({ to }: { to: PictureOrigin }) => (
  <View style={layout.stack}>
    <ErrorText>{t(`pictures.denied.${to}`)}</ErrorText>
    {openSettings ? (
      <AppButton look="plain" icon="cog" label={t('pictures.openSettings')} onPress={openSettings} />
    ) : (
      <Muted>{t('pictures.browserSettings')}</Muted>
    )}
  </View>
);
