import { DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin knows this theme only as DefaultTheme: its other name bundles all of Paper.
import {
  configureFonts,
  DefaultTheme as MD3LightTheme,
} from 'react-native-paper';
import { colors, fonts } from './tokens';

const font = fontFamily => ({ fontFamily, fontWeight: 'normal' });

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { ...font(fonts.medium), letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.action,
    onPrimary: colors.inverse,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.heading,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.bad,
    inverseSurface: colors.heading,
    inverseOnSurface: colors.inverse,
    inversePrimary: colors.actionOnDark,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    text: colors.heading,
    border: colors.divider,
    notification: colors.action,
  },
  fonts: {
    regular: font(fonts.medium),
    medium: font(fonts.medium),
    bold: font(fonts.bold),
    heavy: font(fonts.heavy),
  },
};
