import { useTranslation } from 'react-i18next';
import { FactRow } from '../../components';
import { formatField } from '../../utils/applications';

export function Answers({ application, names }) {
  const { t } = useTranslation();
  return names.map(name => (
    <FactRow
      key={name}
      label={t(`fields.${name}`)}
      value={formatField(t, name, application[name])}
    />
  ));
}
