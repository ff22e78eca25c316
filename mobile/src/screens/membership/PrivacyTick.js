import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Row, Text, Touchable } from '../../components';
import { useAbout, useOpenLink } from '../../hooks';
import { colors, radii, sizes, spacing } from '../../theme';

export function PrivacyTick({ value, onChange, isMissed }) {
  const { t } = useTranslation();
  const about = useAbout();
  const openLink = useOpenLink();
  const emptyColor = isMissed ? colors.bad : colors.muted;
  return (
    <Column>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={styles.tick}
        >
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={value ? colors.action : emptyColor}
          />
          <Text variant="label">{t('membership.privacy.tick')}</Text>
        </Touchable>
        <Button
          variant="link"
          role="link"
          icon="open-in-new"
          label={t('membership.privacy.read')}
          aria-label={t('membership.privacy.readInFull')}
          disabled={!about}
          onPress={() => openLink(about.privacyUrl)}
        />
      </Row>
      {isMissed && (
        <Text role="alert" variant="small" color={colors.bad}>
          {t('membership.privacy.missed')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    borderRadius: radii.tile,
  },
});
