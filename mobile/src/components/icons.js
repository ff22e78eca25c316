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

export const PAYMENT_MODE_ICONS = {
  none: 'credit-card-off-outline',
  optional: 'credit-card-outline',
  required: 'credit-card-check-outline',
};
