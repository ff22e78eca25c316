import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Row, Touchable } from './Layout';
import { Text } from './Text';

// How much of the chips before the chosen one stays in view.
const PEEK = 140;

/** A button, or with `role` "radio" or "checkbox" a choice that can be `selected`. */
export function Chip({
  label,
  count,
  selected,
  role = 'button',
  disabled,
  ...props
}) {
  const ink = disabled ? colors.muted : colors.body;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? colors.inverse : ink}>
          {count ? `${label} ${count}` : label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One of `options`, which are `[{value, label, count?}]`. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  wrap = true,
  onPlaced,
}) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={wrap}
      gap={null}
      style={styles.group}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event =>
            onPlaced?.(option.value, event.nativeEvent.layout.x)
          }
        />
      ))}
    </Row>
  );
}

/** The same on one line, which scrolls from edge to edge of the screen. */
export function FilterChips(props) {
  const strip = useRef(null);
  const { current: places } = useRef(new Map());

  useEffect(() => {
    const x = (places.get(props.value) ?? 0) - PEEK;
    strip.current.scrollTo({ x: Math.max(0, x) });
  }, [places, props.value]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <ChipGroup
        wrap={false}
        onPlaced={(value, x) => places.set(value, x)}
        {...props}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.lead,
  },
  chip: {
    alignItems: 'center',
    minWidth: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lead,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  group: { columnGap: spacing.sm },
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  stripContent: { paddingHorizontal: spacing.lg },
});
