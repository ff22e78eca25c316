import { LIMITS } from '@otobanko/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { IconButton } from './Button';
import { TextField } from './TextField';

const PAUSE_MS = 250;

/** Filters a list: `onSearch` gets the text once the typing pauses. */
export function SearchBox({ placeholder, onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="magnify"
      value={text}
      onChangeText={setText}
      maxLength={LIMITS.name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color={colors.muted}
            label={t('common.clear')}
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
