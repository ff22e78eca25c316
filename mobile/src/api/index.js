import { addressesApi } from './addresses';
import { adminApi } from './admin';
import { applicationsApi } from './applications';
import { authApi } from './auth';
import { cartApi } from './cart';
import { centresApi } from './centres';
import { createClient } from './client';
import { linksApi } from './links';
import { ordersApi } from './orders';
import { paymentsApi } from './payments';
import { serviceApi } from './service';
import { stockApi } from './stock';
import { subUsersApi } from './subUsers';

export function createApi({ baseUrl }) {
  const client = createClient(baseUrl);
  return {
    connect: client.connect,
    addresses: addressesApi(client),
    admin: adminApi(client),
    applications: applicationsApi(client),
    auth: authApi(client),
    cart: cartApi(client),
    centres: centresApi(client),
    links: linksApi(client),
    orders: ordersApi(client),
    payments: paymentsApi(client),
    service: serviceApi(client),
    stock: stockApi(client),
    subUsers: subUsersApi(client),
  };
}
