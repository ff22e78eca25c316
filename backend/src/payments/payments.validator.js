import { fields } from '@otobanko/shared';
import { z } from 'zod';

export const reference = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

export const closing = z.strictObject({
  result: fields.oneOf(['success', 'failure', 'none']),
});

export const callback = z.strictObject({
  reference,
  result: fields.oneOf(['success', 'failure']),
  amount: z.string().regex(/^\d{1,13}\.\d{2}$/),
  currency: fields.name,
  centreReference: fields.query.nullish(),
});
