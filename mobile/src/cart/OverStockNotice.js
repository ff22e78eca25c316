import { useTranslation } from 'react-i18next';
import { Notice } from '../components';
import { isOverStock } from './groups';

export function OverStockNotice({ quantity, stock }) {
  const { t } = useTranslation();
  if (!isOverStock({ quantity, stock })) return null;
  return (
    <Notice
      message={stock ? t('cart.overStock', { stock }) : t('cart.noStock')}
    />
  );
}
