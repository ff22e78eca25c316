import { formatPhone } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../hooks';
import { colors, spacing } from '../theme';
import { IconButton } from './Button';

/** Ends a row that names someone who can be phoned. */
export function CallButton({ phone }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <IconButton
      icon="phone-outline"
      color={colors.action}
      label={t('common.call', { phone: formatPhone(phone) })}
      onPress={() => openLink(`tel:${phone}`)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.sm },
});
