import { StyleSheet, View } from 'react-native';
import { Divider as PaperDivider, TouchableRipple } from 'react-native-paper';
import { spacing } from '../theme';

/** Side by side. `spread` pushes the ends apart, and `wrap` breaks when narrow. */
export function Row({ gap = 'sm', wrap, spread, top, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
}

/** One under another, with no gap unless given. `grow` fills a row. */
export function Column({ gap, grow, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap] }, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <PaperDivider bold />;
}

/** Anything that can be tapped. Its ripple keeps to its corners. */
export function Touchable({ style, children, ...props }) {
  return (
    <TouchableRipple borderless role="button" style={style} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1 },
});
