import { formatMoney } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { subtotalOf } from '../../cart/groups';
import { Dialog, Divider, FactRow } from '../../components';
import { atPrices } from './choices';

export function PriceChangesDialog({ lines, changes, onConfirm, onClose }) {
  const { t } = useTranslation();
  const repriced = atPrices(lines, changes);
  return (
    <Dialog
      title={t('checkout.prices.title')}
      message={t('checkout.prices.message')}
      confirmLabel={t('checkout.prices.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {repriced.map(
        ({ id, partNumber, priceSeen }, index) =>
          priceSeen !== lines[index].priceSeen && (
            <FactRow
              key={id}
              label={partNumber}
              was={formatMoney(lines[index].priceSeen)}
              value={formatMoney(priceSeen)}
            />
          ),
      )}
      <Divider />
      <FactRow
        label={t('common.subtotal')}
        was={formatMoney(subtotalOf(lines))}
        value={formatMoney(subtotalOf(repriced))}
      />
    </Dialog>
  );
}
