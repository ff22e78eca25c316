import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { colors, radii, shadow, spacing } from '../theme';

/** By route name: the icon at rest, and when chosen. */
const ICONS = {
  Search: ['magnify', 'magnify'],
  Cart: ['cart-outline', 'cart'],
  Orders: ['clipboard-text-outline', 'clipboard-text'],
  Centres: ['store-outline', 'store'],
  Account: ['account-outline', 'account'],
  Applications: ['account-check-outline', 'account-check'],
  Settings: ['cog-outline', 'cog'],
  Queue: ['inbox-outline', 'inbox'],
  Members: ['domain', 'domain'],
};
const MAX_TEXT_SCALE = 1.2;

function useKeyboardShown() {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isShown;
}

export function TabBar({ state, descriptors, navigation, insets }) {
  if (useKeyboardShown()) return null;

  function open({ key, name }) {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          badge={descriptors[route.key].options.tabBarBadge}
          isChosen={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

function TabButton({ name, badge, isChosen, onPress }) {
  const { t } = useTranslation();
  const label = t(`labels.tab.${name}`);
  const color = isChosen ? colors.action : colors.body;
  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      aria-label={badge ? `${label}, ${badge}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      {isChosen && <View style={styles.marker} />}
      <Icon name={ICONS[name][Number(isChosen)]} size={24} color={color} />
      <Text
        variant="tiny"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </Text>
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tiny" color={colors.inverse} allowFontScaling={false}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...shadow,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 11 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  badge: {
    position: 'absolute',
    top: 5,
    left: '54%',
    alignItems: 'center',
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
