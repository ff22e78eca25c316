import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { Row } from './Layout';
import { SecondTapShield } from './SecondTapShield';
import { Text } from './Text';

/**
 * Asks for a decision, within reach of the thumb. It is open while rendered.
 * `subject` names the record in question. With `hasInput`, a stray tap outside
 * does not throw the typing away.
 */
export function Dialog({
  title,
  subject,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  disabled,
  hasInput,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        dismissable={!loading && !hasInput}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.position}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {subject ? (
              <Text variant="strong" numberOfLines={3}>
                {subject}
              </Text>
            ) : null}
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollView>
          <Row wrap style={styles.actions}>
            <Button
              grow
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              disabled={loading}
              onPress={onClose}
            />
            <Button
              grow={2}
              variant={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              loading={loading}
              disabled={disabled}
              onPress={onConfirm}
            />
          </Row>
        </View>
      </Modal>
      <SecondTapShield />
    </Portal>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'flex-end', padding: spacing.sm },
  surface: {
    maxHeight: '100%',
    borderRadius: radii.lead,
    backgroundColor: colors.card,
  },
  dialog: { flexShrink: 1 },
  title: { flexShrink: 0, padding: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: { padding: spacing.xl },
});
