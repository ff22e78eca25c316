import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** `entries` is `[{key, title, caption, body?, icon?, tone?}]`, oldest first. */
export function Timeline({ entries }) {
  return (
    <View role="list">
      {entries.map(({ key, title, caption, body, icon, tone }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={key} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  tone && { backgroundColor: tones[tone].text },
                ]}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column grow style={!isLast && styles.spaced}>
              <Row gap="xs">
                {icon && <Icon name={icon} size={15} color={colors.heading} />}
                <Text variant="strong">{title}</Text>
              </Row>
              {body ? <Text>{body}</Text> : null}
              <Text variant="small">{caption}</Text>
            </Column>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: spacing.md },
});
