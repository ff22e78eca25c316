import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Column, Touchable } from './Layout';
import { Text } from './Text';

const ICONS = {
  waiting: 'alert-outline',
  bad: 'alert-circle-outline',
  good: 'check-circle-outline',
};

/** Something to know before going on. `children` stand under the words. */
export function Notice({
  tone = 'waiting',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  onPress,
  children,
  ...props
}) {
  const { fill, text } = tones[tone];
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress}
      style={[styles.notice, { backgroundColor: fill }]}
      {...props}
    >
      <Icon name={icon} size={18} color={text} />
      <Column grow gap="xs">
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={text}>
            {message}
          </Text>
        ) : null}
        {children}
      </Column>
      {onPress && <Icon name="chevron-right" size={18} color={text} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touch,
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
