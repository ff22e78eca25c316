import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '../../components';
import { useAbout, useOpenLink } from '../../hooks';

/** The way on for a firm whose tax ID or e-mail somebody else holds. */
export function SupportCard() {
  const { t } = useTranslation();
  const about = useAbout();
  const openLink = useOpenLink();
  if (!about) return null;
  const email = about.supportEmail;
  return (
    <Card>
      <IconRow
        icon="lifebuoy"
        title={t('membership.conflict.notYours')}
        subtitle={email}
        onPress={() => openLink(`mailto:${email}`)}
      />
    </Card>
  );
}
