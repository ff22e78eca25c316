import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Layout';
import { Text } from './Text';

const OUTLINED = {
  backgroundColor: colors.card,
  borderColor: colors.buttonOutline,
  borderWidth: 1,
};
const VARIANTS = {
  primary: { ink: colors.inverse, box: { backgroundColor: colors.action } },
  destructive: { ink: colors.inverse, box: { backgroundColor: colors.bad } },
  secondary: { ink: colors.heading, box: OUTLINED },
  danger: { ink: colors.bad, box: OUTLINED },
  link: {
    ink: colors.action,
    box: { minHeight: sizes.touch, paddingHorizontal: spacing.sm },
  },
};

/**
 * Paper's own button cuts a long label short, and this one wraps it. `grow` is
 * its share of a row.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  grow,
  onPress,
  style,
  ...props
}) {
  const { ink, box } = VARIANTS[variant];
  const isLink = variant === 'link';
  const color = disabled ? colors.muted : ink;
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        box,
        disabled && !isLink && styles.disabled,
        grow && [styles.shared, { flexGrow: Number(grow) }],
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <Text variant={isLink ? 'label' : 'heading'} color={color} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  color = colors.heading,
  size = 22,
  disabled,
  onPress,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, style]}
    >
      <Icon
        name={icon}
        size={size}
        color={disabled ? colors.buttonOutline : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  shared: { flexShrink: 1 },
  disabled: { backgroundColor: colors.inset, borderColor: colors.divider },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.card,
  },
});
