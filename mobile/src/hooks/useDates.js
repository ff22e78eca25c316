import { useTranslation } from 'react-i18next';
import { createDateFormats } from '../utils/dates';

// Intl's formatters are slow to make, and every row of a list asks for them.
const formats = {};

export function useDates() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  formats[language] ??= createDateFormats(language, i18n.getFixedT(language));
  return formats[language];
}
