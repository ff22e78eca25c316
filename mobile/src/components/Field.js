import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

/** A label above any input, and under it the `error` (a field code) or a `hint`. */
export function Field({ label, error, hint, style, children }) {
  return (
    <Column gap="xs" style={style}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error && <FieldError code={error} />}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
}

export function FieldError({ code }) {
  const { t } = useTranslation();
  return (
    <Text role="alert" variant="small" color={colors.bad}>
      {t([`fieldErrors.${code}`, `refusals.${code}`, 'fieldErrors.invalid'])}
    </Text>
  );
}
