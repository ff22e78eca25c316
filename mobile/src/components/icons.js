export const CENTRE_ICON = 'store-outline';

export const DELIVERY_ICONS = {
  pickup: 'warehouse',
  shipping: 'truck-outline',
};

export const BUSINESS_TYPE_ICONS = {
  garage: 'wrench-outline',
  parts_shop: 'storefront-outline',
  wholesaler: 'warehouse',
  insurer: 'shield-car',
  fleet: 'car-multiple',
  other: 'domain',
};
