import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Column, Touchable } from './Layout';
import { Text } from './Text';

function Wording({ title, subtitle, variant }) {
  return (
    <Column grow>
      <Text variant={variant}>{title}</Text>
      {subtitle ? <Text variant="small">{subtitle}</Text> : null}
    </Column>
  );
}

/** One of `options`, which are `[{value, icon, title, subtitle?, disabled?}]`. */
export function ChoiceCards({ label, options, value, onChange }) {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => {
        const isChosen = option.value === value;
        const color = isChosen ? colors.action : colors.muted;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.row,
              styles.choice,
              isChosen && styles.chosen,
              option.disabled && styles.disabled,
            ]}
          >
            <Icon name={option.icon} size={22} color={color} />
            <Wording variant="strong" {...option} />
            <Icon
              name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              color={color}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ title, subtitle, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Wording variant="heading" title={title} subtitle={subtitle} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
  },
  choice: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionWash },
  disabled: { opacity: 0.5 },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
