import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';
import { type } from '../theme';
import { toCapitals } from '../utils/text';

/** `variant` names an entry of the theme's `type`. `grow` fills a row. */
export function Text({
  variant = 'body',
  color,
  centred,
  grow,
  style,
  ...props
}) {
  return (
    <NativeText
      style={[
        styles.text,
        type[variant],
        color && { color },
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

/** Small capitals. Give `language` for a name, whose spelling is not the app's. */
export function Eyebrow({ language, children, ...props }) {
  const { i18n } = useTranslation();
  return (
    <Text variant="eyebrow" {...props}>
      {toCapitals(children, language ?? i18n.language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
