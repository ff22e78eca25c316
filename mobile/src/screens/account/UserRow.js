import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components';
import { useProfile } from '../../hooks';

/** Who is signed in. */
export function UserRow() {
  const { t } = useTranslation();
  const { name, role, email } = useProfile().user;
  return (
    <IconRow
      icon="account-outline"
      title={name}
      subtitle={`${t(`labels.role.${role}`)}\n${email}`}
    />
  );
}
