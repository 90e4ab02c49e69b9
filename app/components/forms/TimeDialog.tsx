import { useState } from 'react';
import { View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { layout } from '../../assets/styles/layout';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/times';
import { ActionDialog } from '../ActionDialog';
import { Muted } from '../Muted';
import type { PartDialogProps } from './DateDialog';

/** On the 24-hour clock: in 12-hour mode the picker reads a typed 12 as noon while it shows AM. */
export function TimeDialog({ title, value = '18:00', onPick, onClose }: PartDialogProps) {
  const [time, setTime] = useState(value);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const twoDigits = (part: number) => String(Math.trunc(part)).padStart(2, '0');

  return (
    <ActionDialog title={title} yes={t('common.ok')} onYes={() => onPick(time)} onClose={onClose}>
      <View role="group" aria-label={t('eventForm.hourAndMinute')} style={layout.centred}>
        <TimePicker
          locale="en"
          use24HourClock
          inputType="keyboard"
          focused="hours"
          onFocusInput={() => undefined}
          hours={hours}
          minutes={minutes}
          onChange={(typed) => setTime(`${twoDigits(typed.hours % 24)}:${twoDigits(typed.minutes)}`)}
        />
      </View>
      <Muted aria-live="polite" style={layout.centredText}>
        {t('eventForm.readsAs', { time: formatTime(time) })}
      </Muted>
    </ActionDialog>
  );
}
