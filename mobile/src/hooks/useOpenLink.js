import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './useToast';

/** Opens a `tel:`, `mailto:` or web address in the phone's own app for it. */
export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return address =>
    Linking.openURL(address).catch(() =>
      toast.showError(
        t('common.cannotOpen', {
          address: address.replace(/^(tel|mailto):/, ''),
        }),
      ),
    );
}
