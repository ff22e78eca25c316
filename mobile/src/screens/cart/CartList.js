import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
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
import { useRemoveLine } from './useRemoveLine';

// Under more lines than these, a group's Checkout would be a long scroll away.
const LONG_GROUP = 3;

/** A group's card is cut into rows, so that only those on screen are drawn. */
const rowsOf = group => [
  { kind: 'top', id: `top ${group.centre.id}`, group },
  ...group.lines.map(line => ({ kind: 'line', id: line.id, group, line })),
  { kind: 'bottom', id: `bottom ${group.centre.id}`, group },
];

const renderRow = ({ item: { kind, group, line }, extraData: onRemove }) => (
  <View
    style={[
      styles.row,
      kind === 'top' && styles.top,
      kind === 'bottom' && styles.bottom,
    ]}
  >
    {kind === 'top' ? <GroupHeading group={group} /> : <Divider />}
    {kind === 'line' && (
      <CartLine
        orderable={group.centre.orderable}
        onRemove={onRemove}
        {...line}
      />
    )}
    {kind === 'bottom' && <GroupCheckout group={group} />}
  </View>
);

const idOf = row => row.id;
const kindOf = row => row.kind;

export function CartList({ groups, header, onRefresh }) {
  const rows = useMemo(() => groups.flatMap(rowsOf), [groups]);
  const removeLine = useRemoveLine();
  return (
    <FlashList
      data={rows}
      keyExtractor={idOf}
      getItemType={kindOf}
      extraData={removeLine}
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
