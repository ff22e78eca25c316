import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row, Touchable } from './Layout';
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

  function act() {
    onDismiss();
    action.onPress();
  }

  return (
    <Snackbar
      visible
      duration={isError || action ? LONG_MS : SHORT_MS}
      onDismiss={onDismiss}
      elevation={0}
      wrapperStyle={styles.position}
      style={styles.toast}
    >
      {/* Snackbar's own action never wraps, and so squeezes large text. */}
      <Row wrap style={styles.content}>
        <Row role="alert" style={styles.message}>
          <Icon
            name={isError ? 'alert-circle' : 'check-circle'}
            color={isError ? colors.actionOnDark : colors.darkAccent}
          />
          <Text variant="label" color={colors.inverse}>
            {message}
          </Text>
        </Row>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="label" color={colors.actionOnDark}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  position: { bottom: ABOVE_FOOTER },
  toast: { borderRadius: radii.card, marginHorizontal: spacing.lg },
  content: { justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
});
