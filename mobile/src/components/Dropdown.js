import { foldText } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dropdown as ElementDropdown } from 'react-native-element-dropdown';
import { colors, radii, shadow, sizes, spacing, type } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { TextField } from './TextField';

const matches = (typed, label) => foldText(label).includes(foldText(typed));

const renderOption = (option, isChosen) => (
  <Row style={styles.option}>
    <Text variant={isChosen ? 'strong' : 'body'} grow>
      {option.label}
    </Text>
    {isChosen && <Icon name="check" size={18} color={colors.action} />}
  </Row>
);

/** One of `options`, which are `[{value, label}]`. `bare` hides the label. */
export function Dropdown({
  label,
  bare,
  placeholder,
  options,
  value,
  onChange,
  searchable,
  disabled,
  error,
  style,
}) {
  const { t } = useTranslation();
  const prompt = placeholder ?? t('common.choose');
  const chosen = options.find(option => option.value === value);
  return (
    <Field label={bare ? undefined : label} error={error} style={style}>
      <ElementDropdown
        mode="auto"
        accessibilityLabel={`${label}: ${chosen?.label ?? prompt}`}
        placeholder={prompt}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={option => onChange(option.value)}
        disable={disabled}
        autoScroll={false}
        inverted={false}
        search={searchable}
        searchQuery={matches}
        renderInputSearch={onSearch => <Filter onSearch={onSearch} />}
        renderItem={renderOption}
        renderRightIcon={isOpen => (
          <Row style={styles.chevron}>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
          </Row>
        )}
        activeColor={colors.actionWash}
        selectedTextProps={{ numberOfLines: 1 }}
        selectedTextStyle={[type.body, disabled && styles.muted]}
        placeholderStyle={[type.body, styles.muted]}
        containerStyle={styles.menu}
        style={[styles.box, disabled && styles.disabled, error && styles.wrong]}
      />
    </Field>
  );
}

function Filter({ onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <TextField
      aria-label={t('common.filter')}
      placeholder={t('common.filter')}
      icon="magnify"
      autoCorrect={false}
      value={text}
      onChangeText={typed => {
        setText(typed);
        onSearch(typed);
      }}
      style={styles.filter}
    />
  );
}

const styles = StyleSheet.create({
  // Only the box's content takes taps, so the content gives it its height.
  chevron: { height: sizes.control - 2, marginRight: -spacing.xs },
  box: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  disabled: { borderColor: colors.divider },
  wrong: { borderWidth: 2, borderColor: colors.bad },
  muted: { color: colors.muted },
  menu: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    ...shadow,
  },
  filter: { margin: spacing.sm },
  option: { minHeight: sizes.control, padding: spacing.md },
});
