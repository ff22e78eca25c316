import { fields } from '@otobanko/shared';
import { z } from 'zod';

const onOrOff = z.stringbool({ truthy: ['true'], falsy: ['false'] });

// Strict, since a misspelt `dryRun` must not replace the stock.
export const feedQuery = z
  .strictObject({
    brand: fields.name,
    dryRun: onOrOff,
    skipBadRows: onOrOff,
    allowShrink: onOrOff,
  })
  .partial();
