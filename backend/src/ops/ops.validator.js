import { fields, findBrand, LIMITS, PAYMENT_MODES } from '@otobanko/shared';
import { z } from 'zod';
import { StartupError } from '../common/startup.js';
import { webAddress } from '../common/web-address.js';

export const ROLES = ['admin', 'centre_staff', 'main', 'sub'];

/** The shared fields answer in codes, for the app to translate. */
const FAULTS = {
  required: 'must not be empty',
  invalid: 'is not valid',
  invalid_email: 'must be an e-mail address',
  invalid_phone: 'must be a phone number with its area code',
  invalid_city: 'must be one of the 81 provinces',
  name_too_long: `must have at most ${LIMITS.name} characters`,
  text_too_long: `must have at most ${LIMITS.text} characters`,
};

const oneOf = values => z.enum(values, `must be one of ${values.join(', ')}`);

const brands = z
  .string()
  .transform(list => list.split(/[,;]/).filter(brand => brand.trim()))
  .pipe(z.array(fields.name).min(1, 'required'))
  .transform(all => [...new Set(all.map(brand => findBrand(all, brand)))]);

export const noOptions = z.object({});

export const centreChoice = z.object({
  centre: z
    .uuid("must be a centre's id, as centre:list shows it")
    .toLowerCase(),
});

export const newCentre = z.object({
  name: fields.name,
  city: fields.city,
  address: fields.line,
  phone: fields.phone,
  brands,
  shipping: z.boolean().optional(),
  paymentMode: oneOf(PAYMENT_MODES).optional(),
  // --no-payment-page-url gives false.
  paymentPageUrl: z
    .preprocess(url => (url === false ? null : url), webAddress.nullable())
    .optional(),
});

export const centreChanges = newCentre
  .partial()
  .extend({ ...centreChoice.shape, active: z.boolean().optional() });

export const person = z.object({ name: fields.name, email: fields.email });

export const staffMember = person.extend(centreChoice.shape);

export const userChoice = person.pick({ email: true });

export const userFilters = centreChoice
  .extend({ role: oneOf(ROLES), email: fields.email })
  .partial();

export const recipient = z.object({ to: fields.email });

export const loadOptions = centreChoice
  .extend({ brand: fields.name.optional() })
  .loose();

export const isRequired = (option, { shape }) =>
  shape[option.attributeName()]?.safeParse(undefined).success === false;

/** The command's checked options, or an error with a line for each bad one. */
export function checkOptions(command, schema) {
  const given = command.opts();
  const { data, error } = schema.safeParse(given);
  if (!error) return data;

  const lines = command.options.flatMap(option => {
    const name = option.attributeName();
    const issue =
      !option.negate && error.issues.find(({ path }) => path[0] === name);
    if (!issue) return [];
    return `The option ${option.long} ${name in given ? (FAULTS[issue.message] ?? issue.message) : 'is missing'}.`;
  });
  throw new StartupError(lines.join('\n'));
}
