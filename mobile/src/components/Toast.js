import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ABOVE_FOOTER = 76;
const SHORT_MS = 3500;
const LONG_MS = 7000;

export function Toast({ message, action, isError, onDismiss }) {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      duration={isError || action ? LONG_MS : SHORT_MS}
      action={
        action && {
          ...action,
          labelStyle: styles.actionLabel,
          contentStyle: styles.action,
        }
      }
      onDismiss={onDismiss}
      elevation={0}
      wrapperStyle={styles.position}
      style={styles.toast}
    >
      <Row role="alert">
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? colors.actionOnDark : colors.darkAccent}
        />
        <Text variant="label" color={colors.inverse} grow>
          {message}
        </Text>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  position: { bottom: ABOVE_FOOTER },
  toast: { borderRadius: radii.card, marginHorizontal: spacing.lg },
  action: { minHeight: sizes.touch },
  actionLabel: { fontFamily: fonts.heavy },
});
