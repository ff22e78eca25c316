import { formatPhone } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../hooks';
import { IconRow } from './IconRow';

/** A tap calls the `phone`, or writes to the `email`. */
export function ContactRows({ phone, email }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      {phone && (
        <IconRow
          role="link"
          icon="phone-outline"
          title={formatPhone(phone)}
          subtitle={t('fields.phone')}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      {email && (
        <IconRow
          role="link"
          icon="email-outline"
          title={email}
          subtitle={t('fields.email')}
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
    </>
  );
}
