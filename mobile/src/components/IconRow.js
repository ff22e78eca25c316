import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Column, Touchable } from './Layout';
import { Text } from './Text';

const BRAND_TONE = { fill: colors.actionTint, text: colors.action };

export function IconTile({ icon, tone, size = sizes.touch }) {
  const { fill, text } = tones[tone] ?? BRAND_TONE;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

/** An icon, a title and a line under it. One that can be tapped ends in a chevron. */
export function IconRow({
  icon,
  tone,
  title,
  titleLines,
  subtitle,
  right,
  onPress,
  ...props
}) {
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} style={styles.row} {...props}>
      <IconTile icon={icon} tone={tone} />
      <Column grow>
        <Text variant="heading" numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </Column>
      {right ?? (onPress && <Icon name="chevron-right" size={22} />)}
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
  },
});
