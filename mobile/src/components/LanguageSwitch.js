import { useTranslation } from 'react-i18next';
import { ChipGroup } from './Chips';

// Each in its own words, so that it can be found from the other.
const LANGUAGES = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <ChipGroup
      label={t('common.language')}
      options={LANGUAGES}
      value={i18n.language}
      onChange={language => i18n.changeLanguage(language)}
    />
  );
}
