import { fields, PAYMENT_MODES } from '@otobanko/shared';
import { z } from 'zod';

export const settingsChange = z
  .strictObject({
    offersShipping: z.boolean(),
    paymentMode: fields.oneOf(PAYMENT_MODES),
  })
  .partial();
