import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radii, sizes, spacing, type } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';

const KINDS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  name: { autoCapitalize: 'words', autoCorrect: false },
};

/**
 * `kind` picks the keyboard and autofill. Without a visible `label`, give it an
 * `aria-label`. `icon` stands at its start and the element `right` at its end.
 */
export function TextField({
  label,
  error,
  hint,
  kind,
  icon,
  right,
  style,
  inputStyle,
  fontFamily,
  ...props
}) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          // iOS brings a field above the keyboard only if the field itself does not scroll.
          scrollEnabled={false}
          placeholderTextColor={colors.muted}
          outlineStyle={styles.outline}
          style={[styles.input, !props.multiline && styles.oneLine, inputStyle]}
          // Flat, or on the web Paper's own inline padding would win.
          contentStyle={StyleSheet.flatten([
            styles.content,
            fontFamily && { fontFamily },
            props.multiline && styles.manyLines,
            icon && styles.afterIcon,
            right && styles.beforeRight,
          ])}
          {...KINDS[kind]}
          {...props}
        />
        {icon && (
          <View style={[styles.adornment, styles.start]}>
            <Icon name={icon} />
          </View>
        )}
        {right && <View style={[styles.adornment, styles.end]}>{right}</View>}
      </View>
    </Field>
  );
}

/** A text field of a form. The return key moves on to the field named `next`. */
export function FormField({ form, name, next, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKey = next && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      // Passing through an empty field is no mistake yet.
      onBlur={() => field.value && field.onBlur()}
      error={fieldState.error?.message}
      {...returnKey}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.card },
  input: { fontSize: type.body.fontSize, backgroundColor: colors.page },
  oneLine: { height: sizes.control },
  content: { paddingLeft: spacing.md, paddingRight: spacing.md, minWidth: 0 },
  manyLines: {
    minHeight: 84,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  afterIcon: { paddingLeft: sizes.touch },
  beforeRight: { paddingRight: sizes.control + spacing.sm },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.control,
  },
  start: { left: 0, pointerEvents: 'none' },
  end: { right: 0 },
});
