import { fields, searchForm } from '@otobanko/shared';

export const searchQuery = searchForm.extend({
  centreId: fields.id,
  brand: fields.query.optional(),
});
