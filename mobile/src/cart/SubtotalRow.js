import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Price, Row, Text } from '../components';

/** A subtotal, and beside it the button that takes it further. */
export function SubtotalRow({ amount, ...button }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="lg">
      <Column style={styles.amount}>
        <Text variant="small">{t('common.subtotal')}</Text>
        <Price amount={amount} />
      </Column>
      <Button grow {...button} />
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: '38%' } });
