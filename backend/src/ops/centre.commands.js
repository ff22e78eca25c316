import { PAYMENT_MODES } from '@otobanko/shared';
import { CentresService } from '../centres/centres.service.js';
import { StartupError } from '../common/startup.js';
import {
  centreChanges,
  centreChoice,
  newCentre,
  noOptions,
} from './ops.validator.js';
import { formatTime, table } from './output.js';

export const CENTRE_OPTION = {
  '--centre <id>': "the centre's id, from centre:list",
};

const DETAIL_OPTIONS = {
  '--name <name>': 'the name that buyers see',
  '--city <city>': 'one of the 81 provinces',
  '--address <address>': 'where buyers pick orders up',
  '--phone <phone>': 'the number of the parts desk',
  '--brands <A,B>': 'every brand that it is authorised for',
  '--shipping': 'it also ships orders',
  '--payment-mode <mode>': `card payment: ${PAYMENT_MODES.join(', ')}`,
  '--payment-page-url <url>':
    'its card payment page, which every mode but none needs',
};

export async function findCentre(services, id) {
  const centres = await services.get(CentresService).listAll();
  const centre = centres.find(candidate => candidate.id === id);
  if (!centre)
    throw new StartupError(`No centre has the id ${id}. See centre:list.`);
  return centre;
}

const detailsOf = ({ shipping, ...details }) => ({
  ...details,
  offersShipping: shipping,
});

const showCentres = centres =>
  table(centres, {
    Id: centre => centre.id,
    Name: centre => centre.name,
    City: centre => centre.city,
    Brands: centre => centre.brands.join(', '),
    Shipping: centre => (centre.offersShipping ? 'yes' : 'no'),
    Payment: centre => centre.paymentMode,
    Active: centre => (centre.active ? 'yes' : 'no'),
    'Stock loaded': centre => formatTime(centre.stockUpdatedAt),
  });

const showKeys = ({ id, feedKey, paymentSecret }) => [
  `Centre id       ${id}`,
  `Feed key        ${feedKey}`,
  `Payment secret  ${paymentSecret}`,
  '',
  'Hand the key and the secret to the centre now. They are not shown again.',
];

export const centreCommands = [
  {
    usage: 'centre:add',
    about:
      'Add a service centre, and show its feed key and payment secret once.',
    options: DETAIL_OPTIONS,
    schema: newCentre,
    run: (services, options) =>
      services.get(CentresService).create(detailsOf(options)),
    show: showKeys,
  },
  {
    usage: 'centre:list',
    about: 'List every centre.',
    options: {},
    schema: noOptions,
    run: async services => ({
      items: await services.get(CentresService).listAll(),
    }),
    show: ({ items }) => showCentres(items),
  },
  {
    usage: 'centre:edit',
    about: 'Change the given details of a centre, and leave the rest.',
    options: {
      ...CENTRE_OPTION,
      ...DETAIL_OPTIONS,
      '--no-shipping': 'it offers pickup only',
      '--no-payment-page-url': 'it has no payment page',
      '--active': 'buyers may search and order there',
      '--no-active': 'it takes no searches or new orders; open orders go on',
    },
    schema: centreChanges,
    async run(services, { centre, ...changes }) {
      if (Object.keys(changes).length === 0)
        throw new StartupError(
          'Name at least one detail to change. See centre:edit --help.',
        );
      const { id } = await findCentre(services, centre);
      return services.get(CentresService).edit(id, detailsOf(changes));
    },
    show: centre => ['Saved.', ...showCentres([centre])],
  },
  {
    usage: 'centre:rotate-keys',
    about:
      "Replace a centre's feed key and payment secret. The old ones stop working at once.",
    options: CENTRE_OPTION,
    schema: centreChoice,
    async run(services, { centre }) {
      const { id } = await findCentre(services, centre);
      return services.get(CentresService).rotateKeys(id);
    },
    show: showKeys,
  },
];
