import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePickerModal, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { layout } from '../../assets/styles/layout';
import { i18n } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/times';
import type { WallClock } from '../../rules/eventForm';
import { FieldNote } from './FieldNote';
import { PickerRow } from './PickerRow';

registerTranslation('en', en);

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
  const [hours = 18, minutes = 0] = value.time?.split(':').map(Number) ?? [];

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
        <DatePickerModal
          visible
          mode="single"
          locale="en"
          label={dateLabel}
          date={value.date ? new Date(`${value.date}T12:00`) : undefined}
          onDismiss={close}
          onConfirm={({ date }) => (date ? pick({ date: i18n.strftime(date, '%Y-%m-%d') }) : close())}
        />
      ) : null}
      {open === 'time' ? (
        <TimePickerModal
          visible
          locale="en"
          label={timeLabel}
          hours={hours}
          minutes={minutes}
          onDismiss={close}
          onConfirm={(time) =>
            pick({ time: [time.hours, time.minutes].map((part) => String(part).padStart(2, '0')).join(':') })
          }
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 2, maxWidth: '100%' } });
