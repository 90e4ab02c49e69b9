import { useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Menu } from 'react-native-paper';
import type { IconName } from '../assets/icons';
import { layout, radius, space } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';
import { AppButton } from './AppButton';
import { Backdrop } from './Backdrop';

interface Props<Value> {
  title: string;
  icon: IconName;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Placed by hand, because Paper's Menu shuts itself when it is opened soon after it mounts. */
export function FilterMenu<Value>({ title, icon, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const [place, setPlace] = useState<ViewStyle>({ opacity: 0 });
  const label = options.find((option) => option.value === value)?.label ?? title;
  const close = () => setOpen(false);

  function show() {
    anchor.current?.measureInWindow((left, top, width, height) =>
      setPlace({ left, top: top + height + space.xs, width }),
    );
    setOpen(true);
  }

  return (
    <View ref={anchor} collapsable={false} style={[layout.grow, layout.shrink]}>
      <AppButton look="tonal" icon={icon} label={label} name={`${title}: ${label}`} onPress={show} />
      {open ? (
        <Modal transparent onRequestClose={close} aria-label={title}>
          <Backdrop onPress={close} />
          <ScrollView role="menu" style={[styles.menu, place, { backgroundColor: colors.elevation.level2 }]}>
            {options.map((option) => (
              <Menu.Item
                key={String(option.value)}
                title={option.label}
                titleStyle={option.value === value && { color: colors.primary }}
                style={styles.item}
                contentStyle={[styles.item, layout.fill]}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </ScrollView>
        </Modal>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    maxHeight: '55%',
    borderRadius: radius.picture,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  item: { minWidth: 0, maxWidth: '100%' },
});
