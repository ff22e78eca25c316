import { newApplicationForm } from '@otobanko/shared';

const step = (name, fields) => ({
  name,
  fields,
  schema: newApplicationForm
    .pick(Object.fromEntries(fields.map(field => [field, true])))
    .strip(),
});

export const FORM_STEPS = [
  step('business', ['name', 'taxId', 'taxOffice', 'type']),
  step('contact', ['contactName', 'phone', 'email']),
  step('address', ['address']),
];

/** The last step has no fields: it shows the others' answers. */
export const REVIEW_STEP = { name: 'review' };

export const STEPS = [...FORM_STEPS, REVIEW_STEP];

export const stepWith = field =>
  FORM_STEPS.find(({ fields }) => fields.includes(field));

export const firstOpenStep = values =>
  FORM_STEPS.find(({ schema }) => !schema.safeParse(values).success) ??
  REVIEW_STEP;
