import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCartGroups, useUnconfirmedOrders } from '../../cart/CartProvider';
import { UnconfirmedOrder } from '../../cart/UnconfirmedOrder';
import { EmptyState, Page, QueryView, Screen } from '../../components';
import { CartList } from './CartList';

export function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCartGroups();
  const unconfirmed = useUnconfirmedOrders();
  const isFocused = useIsFocused();
  const count = query.data?.length;

  const notices =
    isFocused && unconfirmed.length > 0
      ? unconfirmed.map(submission => (
          <UnconfirmedOrder key={submission.key} submission={submission} />
        ))
      : null;

  return (
    <Screen
      eyebrow={count ? t('cart.centres', { count }) : undefined}
      title={t('labels.tab.Cart')}
      offlineNote={t('cart.offline')}
      scroll={false}
    >
      {count ? (
        <CartList
          groups={query.data}
          header={notices}
          onRefresh={query.refetch}
        />
      ) : (
        <Page onRefresh={query.refetch}>
          {notices}
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="cart-outline"
                title={t('cart.empty.title')}
                message={t('cart.empty.message')}
                action={{
                  label: t('search.title'),
                  onPress: () => navigation.navigate('Search'),
                }}
              />
            )}
          </QueryView>
        </Page>
      )}
    </Screen>
  );
}
