import { formatMoney } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Row } from './Layout';
import { Eyebrow, Text } from './Text';

/** `facts` is `[{label, value, color?}]`, two to a row where they fit. */
export function FactTiles({ facts, large }) {
  return (
    <View style={styles.tiles}>
      {facts.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.tile}>
          <Eyebrow variant="tiny" color={colors.muted}>
            {label}
          </Eyebrow>
          <Text
            variant={large ? 'section' : 'heading'}
            color={color}
            selectable
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A deleted account leaves no tax ID, and then nothing is drawn. */
export function TaxTiles({ business: { taxId, taxOffice } }) {
  const { t } = useTranslation();
  if (!taxId) return null;
  return (
    <FactTiles
      facts={[
        { label: t('fields.taxId'), value: taxId },
        { label: t('fields.taxOffice'), value: taxOffice },
      ]}
    />
  );
}

/** A label and its value on one line, after the value it `was`, struck out. */
export function FactRow({ label, value, was }) {
  return (
    <Row wrap spread>
      <Text variant="small">{label}</Text>
      <Row wrap style={styles.values}>
        {was ? (
          <Text variant="small" style={styles.struck}>
            {was}
          </Text>
        ) : null}
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Row>
    </Row>
  );
}

export function Price({ amount, ...props }) {
  return (
    <Text variant="figure" color={colors.action} {...props}>
      {formatMoney(amount)}
    </Text>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  values: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
