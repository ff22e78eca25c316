import { fields, LIMITS } from '@otobanko/shared';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, type } from '../theme';
import { IconButton } from './Button';

const quantityIn = text =>
  fields.quantity.safeParse(/^\s*\d+\s*$/.test(text) && Number(text)).data;

/**
 * A quantity that can be stepped or typed. Text that is no quantity is `wrongText`
 * (else null), and `value` then goes back to what it was before the typing.
 */
export function QuantityStepper({
  subject,
  value,
  wrongText,
  disabled,
  onChange,
  onWrongText,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const beforeTyping = useRef(value);

  function take(text) {
    const quantity = quantityIn(text);
    onWrongText(quantity ? null : text);
    const next = quantity ?? beforeTyping.current;
    if (next !== value) onChange(next);
  }

  return (
    <View role="group" aria-label={subject} style={styles.stepper}>
      <IconButton
        icon="minus"
        size={18}
        label={t('cart.fewer')}
        disabled={disabled || value <= 1}
        onPress={() => take(String(value - 1))}
      />
      <TextInput
        aria-label={t('cart.quantity')}
        aria-invalid={wrongText !== null}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        readOnly={disabled}
        value={wrongText ?? String(value)}
        onFocus={() => (beforeTyping.current = value)}
        onChangeText={take}
        onBlur={() => wrongText === '' && onWrongText(null)}
        style={[
          styles.input,
          { width: sizes.touch * Math.max(1, fontScale) },
          wrongText !== null && styles.wrong,
        ]}
      />
      <IconButton
        icon="plus"
        size={18}
        label={t('cart.more')}
        disabled={disabled || value >= LIMITS.quantity}
        onPress={() => take(String(value + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  input: {
    ...type.heading,
    minHeight: sizes.control,
    padding: 0,
    textAlign: 'center',
  },
  wrong: { color: colors.bad },
});
