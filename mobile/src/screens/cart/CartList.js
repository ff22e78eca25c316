import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { subtotalOf } from '../../cart/groups';
import { SubtotalRow } from '../../cart/SubtotalRow';
import {
  CENTRE_ICON,
  Divider,
  IconRow,
  Notice,
  useRefreshControl,
} from '../../components';
import { colors, radii, spacing } from '../../theme';
import { dotted } from '../../utils/text';
import { CartLine } from './CartLine';

// Under more lines than these, a group's Checkout would be a long scroll away.
const LONG_GROUP = 3;

/** A group's card is cut into rows, so that only those on screen are drawn. */
const rowsOf = group => [
  { kind: 'top', id: `top ${group.centre.id}`, group },
  ...group.lines.map(line => ({ kind: 'line', id: line.id, group, line })),
  { kind: 'bottom', id: `bottom ${group.centre.id}`, group },
];

const renderRow = ({ item: { kind, group, line } }) => (
  <View
    style={[
      styles.row,
      kind === 'top' && styles.top,
      kind === 'bottom' && styles.bottom,
    ]}
  >
    {kind === 'top' ? <GroupHeading group={group} /> : <Divider />}
    {kind === 'line' && (
      <CartLine key={line.id} orderable={group.centre.orderable} {...line} />
    )}
    {kind === 'bottom' && <GroupCheckout group={group} />}
  </View>
);

export function CartList({ groups, header, onRefresh }) {
  return (
    <FlashList
      data={groups.flatMap(rowsOf)}
      keyExtractor={row => row.id}
      getItemType={row => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

function GroupHeading({ group }) {
  const { t } = useTranslation();
  const { centre, lines } = group;
  return (
    <>
      <IconRow
        icon={CENTRE_ICON}
        title={centre.name}
        subtitle={dotted(
          centre.city,
          t('common.lines', { count: lines.length }),
        )}
      />
      {!centre.orderable && (
        <Notice tone="bad" message={t('cart.notOrderable')} />
      )}
      {lines.length > LONG_GROUP && <GroupCheckout group={group} />}
    </>
  );
}

function GroupCheckout({ group: { centre, lines } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SubtotalRow
      amount={subtotalOf(lines)}
      label={t('cart.checkout')}
      aria-label={`${t('cart.checkout')}: ${centre.name}`}
      disabled={!centre.orderable}
      onPress={() => navigation.navigate('Checkout', { centreId: centre.id })}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
  },
  top: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
