import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text } from '../../components';
import { colors, radii, sizes, spacing } from '../../theme';

const PROMISES = {
  search: 'magnify',
  delivery: 'truck-outline',
  free: 'shield-check-outline',
};

export function Hero() {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={styles.hero}>
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="title" color={colors.inverse}>
          Otobanko
        </Text>
      </Row>
      {/* It is large already, and any larger it pushes sign-in off the screen. */}
      <Text
        variant="hero"
        color={colors.inverse}
        role="heading"
        maxFontSizeMultiplier={1}
      >
        {t('welcome.headline')}
      </Text>
      <Column gap="md">
        {Object.entries(PROMISES).map(([promise, icon]) => (
          <Row key={promise} gap="md">
            <Icon name={icon} color={colors.darkAccent} />
            <Text color={colors.darkBody}>
              {t(`welcome.promises.${promise}`)}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

/** A hexagon nut. */
function Logo() {
  return (
    <View style={styles.logo}>
      <Icon name="hexagon" size={28} color={colors.inverse} />
      <View style={styles.bore}>
        <Icon name="hexagon" size={14} color={colors.brand} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.xl,
    paddingVertical: 36,
    backgroundColor: colors.dark,
  },
  brand: { marginBottom: spacing.lg },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  bore: { position: 'absolute' },
});
