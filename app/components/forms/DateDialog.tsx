import { View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { space } from '../../assets/styles/layout';
import { i18n, t } from '../../i18n';
import { AppButton } from '../AppButton';
import { DialogFrame } from '../DialogFrame';

registerTranslation('en', en);

interface Props {
  title: string;
  value: string | undefined;
  onPick(value: string): void;
  onClose(): void;
}

export const DateDialog = ({ title, value, onPick, onClose }: Props) => (
  <DialogFrame
    title={title}
    onClose={onClose}
    footer={<AppButton look="no" label={t('common.cancel')} onPress={onClose} />}
  >
    {/* The id lets the web page enlarge the calendar's own buttons. */}
    <View id="calendar" style={{ height: 400, marginHorizontal: -space.l }}>
      <Calendar
        locale="en"
        mode="single"
        // Noon, because in some zones a clock change skips midnight.
        date={value ? new Date(`${value}T12:00`) : undefined}
        onChange={({ date }) => date && onPick(i18n.strftime(date, '%Y-%m-%d'))}
      />
    </View>
  </DialogFrame>
);
