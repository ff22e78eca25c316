import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, spacing } from '../theme';
import { Button } from './Button';
import { Row, Touchable } from './Layout';
import { Eyebrow, Text } from './Text';

/** `lead` marks a screen's first card. `action` is a link beside the title. */
export function Card({
  lead,
  title,
  action,
  onPress,
  style,
  children,
  ...props
}) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress}
      style={[styles.card, lead && styles.lead, style]}
      {...props}
    >
      {title && (
        <Row wrap spread>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {action && <CardAction {...action} />}
        </Row>
      )}
      {children}
    </Box>
  );
}

/** A link that ends a line of a card, and makes the line no taller. */
export function CardAction(props) {
  return <Button variant="link" style={styles.action} {...props} />;
}

/** Says where the user stands. `progress` runs from 0 to 1. */
export function DarkCard({ eyebrow, title, message, progress }) {
  const percent = Math.round(progress * 100);
  return (
    <View style={[styles.card, styles.dark]}>
      <Eyebrow color={colors.darkEyebrow}>{eyebrow}</Eyebrow>
      <Text variant="section" color={colors.inverse} role="heading">
        {title}
      </Text>
      {message && <Text color={colors.darkBody}>{message}</Text>}
      {progress !== undefined && (
        <View
          role="progressbar"
          aria-label={eyebrow}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  lead: { borderRadius: radii.lead, ...shadow },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
  dark: {
    gap: spacing.sm,
    borderRadius: radii.lead,
    backgroundColor: colors.dark,
  },
  track: {
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.darkTrack,
  },
  bar: {
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.darkAccent,
  },
});
