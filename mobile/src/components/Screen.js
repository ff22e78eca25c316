import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useProfile } from '../hooks';
import { colors, sizes, spacing } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Page } from './Page';
import { Eyebrow, Text } from './Text';

const EDGES_ABOVE_TABS = ['top', 'left', 'right'];

/**
 * The frame of every screen: a header that stays, the offline banner, the page
 * and a sticky `footer`. `back` (true, or a handler) picks the header of a pushed
 * screen. A screen that holds a list passes `scroll={false}`.
 */
export function Screen({
  header,
  footer,
  offlineNote,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
  ...heading
}) {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView
      edges={isInTabs ? EDGES_ABOVE_TABS : undefined}
      style={styles.screen}
    >
      <View style={styles.header}>
        {heading.back ? (
          <BackHeading {...heading} />
        ) : (
          <MainHeading {...heading} />
        )}
        {header && <View style={styles.headerContent}>{header}</View>}
      </View>
      <OfflineBanner note={offlineNote} />
      <View style={styles.body}>
        {scroll ? (
          <Page ref={scrollRef} onRefresh={onRefresh}>
            {children}
          </Page>
        ) : (
          children
        )}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

/** Without an `eyebrow`, it names the user's business or centre. */
function MainHeading({ eyebrow, title, right }) {
  const profile = useProfile();
  const workplace = profile?.business ?? profile?.centre;
  return (
    <Row style={styles.mainHeading}>
      <Column grow>
        <Eyebrow numberOfLines={1} language={eyebrow ? undefined : 'tr'}>
          {eyebrow ?? workplace?.name ?? 'Otobanko'}
        </Eyebrow>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {right}
    </Row>
  );
}

function BackHeading({ back, closes, title, subtitle, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.backHeading}>
      <IconButton
        icon={closes ? 'close' : 'arrow-left'}
        size={24}
        label={closes ? t('common.close') : t('common.back')}
        onPress={back === true ? navigation.goBack : back}
      />
      <Column grow>
        <Text variant="figure" role="heading" centred numberOfLines={2}>
          {title}
        </Text>
        {subtitle}
      </Column>
      <View style={styles.corner}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  headerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  mainHeading: {
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  backHeading: { padding: spacing.sm },
  corner: { minWidth: sizes.touch },
  body: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
