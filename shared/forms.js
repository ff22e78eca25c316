// What people fill in. The app's forms and the server check with the same schemas.
import { z } from 'zod';
import { fields } from './fields.js';
import { BUSINESS_TYPES } from './membership.js';

const postalAddress = z.strictObject({
  line: fields.line,
  district: fields.name,
  city: fields.city,
  postcode: fields.postcode,
});

export const emailForm = z.strictObject({ email: fields.email });

export const codeForm = z.strictObject({ code: fields.code });

/** An application as its owner edits it. The e-mail is fixed by then. */
export const applicationForm = z.strictObject({
  name: fields.name,
  taxId: fields.taxId,
  taxOffice: fields.name,
  type: fields.oneOf(BUSINESS_TYPES),
  contactName: fields.name,
  phone: fields.phone,
  address: postalAddress,
});

export const newApplicationForm = applicationForm.extend(emailForm.shape);

export const addressForm = postalAddress.extend({
  label: fields.name,
  phone: fields.phone,
});

export const personForm = emailForm.extend({ name: fields.name });

export const searchForm = z.object({ part: fields.partNumber });

export const noteForm = z.strictObject({
  text: fields.text.min(1, 'required'),
});

/** Adds `reason` to a schema, required wherever `isNeeded(values)` says so. */
export const withReason = (schema, isNeeded) =>
  schema
    .extend({ reason: fields.text.optional() })
    .refine(values => Boolean(values.reason) || !isNeeded(values), {
      path: ['reason'],
      error: 'required',
    });
