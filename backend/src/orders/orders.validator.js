import {
  DELIVERIES,
  fields,
  LIMITS,
  ORDER_STATUSES,
  PAYMENT_CHOICES,
  withReason,
} from '@otobanko/shared';
import { z } from 'zod';
import { distinctBy } from '../cart/cart.validator.js';
import { listQuery } from '../database/paging.js';

const orderLine = z.strictObject({
  cartItemId: fields.id,
  quantity: fields.quantity,
  priceSeen: fields.price,
});

export const newOrder = z
  .strictObject({
    centreId: fields.id,
    lines: z
      .array(orderLine)
      .min(1, 'required')
      .max(LIMITS.cartLinesPerCentre, 'too_many_lines')
      .refine(distinctBy(line => line.cartItemId)),
    delivery: fields.oneOf(DELIVERIES),
    shippingAddressId: fields.id.nullish(),
    invoiceAddressId: fields.id.nullish(),
    paymentChoice: fields.oneOf(PAYMENT_CHOICES.optional),
    note: fields.text.default(''),
  })
  .refine(order => order.delivery === 'pickup' || order.shippingAddressId, {
    path: ['shippingAddressId'],
    error: 'required',
  })
  .refine(order => order.delivery === 'shipping' || !order.shippingAddressId, {
    path: ['shippingAddressId'],
  });

export const orderHeaders = z.object({ 'idempotency-key': fields.name });

export const ordersQuery = listQuery({
  status: fields.oneOf(ORDER_STATUSES),
  q: fields.query,
  sort: fields.oneOf(['newest', 'oldest']),
});

export const orderMove = withReason(
  z.strictObject({ to: fields.oneOf(ORDER_STATUSES) }),
  move => move.to === 'rejected',
);

export const cancellation = z
  .strictObject({ reason: fields.text.optional() })
  .default({});
