import { fields } from '@otobanko/shared';
import { z } from 'zod';
import { StartupError } from '../common/startup.js';
import { isLoopback, webAddress } from '../common/web-address.js';

const LOG_LEVELS = [
  'silent',
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
];

const count = fallback => {
  const rule = 'must be a whole number above 0';
  return z.coerce.number(rule).int(rule).positive(rule).default(fallback);
};

const proxyAddresses = z.array(
  z.union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ]),
);

const trustProxy = z
  .string()
  .transform(value =>
    /^\d+$/.test(value)
      ? Number(value)
      : value.split(',').map(part => part.trim()),
  )
  .refine(
    value => !Array.isArray(value) || proxyAddresses.safeParse(value).success,
    'must be the number of proxies in front of the server, or their addresses',
  );

const schema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// address',
    }),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
    PUBLIC_URL: webAddress
      .regex(/^[^?#]*$/, 'must have no query or fragment')
      .transform(url => url.replace(/\/+$/, '')),
    APP_SECRET: z.string().min(32, 'must have 32 characters or more'),
    SUPPORT_EMAIL: z
      .string()
      .refine(
        value => fields.email.safeParse(value).success,
        'must be an e-mail address',
      ),
    PRIVACY_URL: webAddress,
    TRUST_PROXY: trustProxy.optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be a port number')
      .refine(
        port => Number.isInteger(port) && port >= 0 && port <= 65535,
        'must be a port number',
      )
      .default(3000),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
      .default('info'),
    DATABASE_POOL_SIZE: count(16),
    SEARCHES_PER_MINUTE: count(120),
    ORDERS_PER_HOUR: count(120),
    INVITES_PER_DAY: count(50),
    DUPLICATES_PER_DAY: count(10),
    CODES_PER_IP_PER_HOUR: count(300),
    CODES_PER_ADDRESS_PER_HOUR: count(30),
    CODES_PER_ADDRESS_AND_IP_PER_HOUR: count(10),
  })
  .refine(
    ({ TRUST_PROXY, PUBLIC_URL }) =>
      TRUST_PROXY !== undefined || isLoopback(PUBLIC_URL),
    {
      path: ['TRUST_PROXY'],
      when: ({ issues }) =>
        issues.every(({ path }) => path[0] !== 'PUBLIC_URL'),
    },
  );

/** The checked settings, or a StartupError with a line for each bad one. */
export function readSettings(environment) {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const lines = error.issues.map(
    ({ path: [name], message }) =>
      `The setting ${name} ${name in given ? message : 'is missing'}.`,
  );
  throw new StartupError(lines.join('\n'));
}
