import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { formatDate, formatTime } from '../../i18n/times';
import type { WallClock } from '../../rules/eventForm';
import { DateDialog } from './DateDialog';
import { FieldNote } from './FieldNote';
import { PickerRow } from './PickerRow';
import { TimeDialog } from './TimeDialog';

interface Props {
  dateLabel: string;
  timeLabel: string;
  value: WallClock;
  onChange(value: WallClock): void;
  error?: string;
}

/** The date and the time stay apart, as text, so the phone's own zone never touches them. */
export function WallClockField({ dateLabel, timeLabel, value, onChange, error }: Props) {
  const [open, setOpen] = useState<'date' | 'time'>();
  const close = () => setOpen(undefined);

  function pick(part: WallClock) {
    close();
    onChange({ ...value, ...part });
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrap}>
        <View style={styles.date}>
          <PickerRow
            label={dateLabel}
            icon="calendar"
            shown={value.date && formatDate(value.date)}
            onPress={() => setOpen('date')}
          />
        </View>
        <View style={layout.grow}>
          <PickerRow
            label={timeLabel}
            icon="clock-outline"
            shown={value.time && formatTime(value.time)}
            onPress={() => setOpen('time')}
          />
        </View>
      </View>
      <FieldNote error={error} />
      {open === 'date' ? (
        <DateDialog title={dateLabel} value={value.date} onPick={(date) => pick({ date })} onClose={close} />
      ) : null}
      {open === 'time' ? (
        <TimeDialog title={timeLabel} value={value.time} onPick={(time) => pick({ time })} onClose={close} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 2, maxWidth: '100%' } });
