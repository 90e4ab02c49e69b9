import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { columnWidth, layout, space, touchTarget } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({ options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              layout.centred,
              {
                borderColor: selected ? colors.primary : colors.outlineVariant,
                borderBottomWidth: selected ? 3 : 1,
              },
            ]}
          >
            <Text
              variant="labelLarge"
              style={[layout.centredText, { color: selected ? colors.primary : colors.grey }]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  segment: { flexGrow: 1, minHeight: touchTarget, paddingHorizontal: space.s },
});
