import { fields } from '@otobanko/shared';
import { z } from 'zod';

export const searchQuery = z.object({
  centreId: fields.id,
  part: fields.partNumber,
  brand: fields.query.optional(),
});
