import { SessionsService } from '../auth/sessions.service.js';
import { CentresService } from '../centres/centres.service.js';
import { StartupError } from '../common/startup.js';
import { DATABASE } from '../database/database.module.js';
import { UsersService } from '../users/users.service.js';
import { CENTRE_OPTION, findCentre } from './centre.commands.js';
import {
  person,
  ROLES,
  staffMember,
  userChoice,
  userFilters,
} from './ops.validator.js';
import { formatTime, table } from './output.js';

const EMAIL_OPTION = {
  '--email <address>': 'the address that they sign in with',
};
const PERSON_OPTIONS = { '--name <name>': 'their name', ...EMAIL_OPTION };

async function addUser(services, user) {
  const { id } = await services
    .get(UsersService)
    .create(services.get(DATABASE), user);
  return { id };
}

const showAdded = (_, { name, email }) => [
  `Added ${name}, who can now sign in to the app as ${email}.`,
];

export const userCommands = [
  {
    usage: 'admin:add',
    about: 'Add an administrator, who reviews membership applications.',
    options: PERSON_OPTIONS,
    schema: person,
    run: (services, admin) => addUser(services, { ...admin, role: 'admin' }),
    show: showAdded,
  },
  {
    usage: 'staff:add',
    about:
      "Add a member of a centre's staff, who approves buyers and works orders.",
    options: { ...CENTRE_OPTION, ...PERSON_OPTIONS },
    schema: staffMember,
    async run(services, { centre, ...staff }) {
      const { id } = await findCentre(services, centre);
      return addUser(services, {
        ...staff,
        role: 'centre_staff',
        serviceCentreId: id,
      });
    },
    show: showAdded,
  },
  {
    usage: 'user:list',
    about: 'List users, or only those that the options match.',
    options: {
      '--role <role>': ROLES.join(', '),
      ...CENTRE_OPTION,
      ...EMAIL_OPTION,
    },
    schema: userFilters,
    async run(services, { centre, ...filters }) {
      if (centre)
        filters.serviceCentreId = (await findCentre(services, centre)).id;
      const users = await services
        .get(UsersService)
        .list(services.get(DATABASE), filters);
      const centres = await services.get(CentresService).listAll();
      const centreNameOf = user =>
        centres.find(({ id }) => id === user.serviceCentreId)?.name ?? null;
      return {
        items: users.map(user => ({ ...user, centreName: centreNameOf(user) })),
      };
    },
    show: ({ items }) =>
      table(items, {
        'E-mail': user => user.email,
        Name: user => user.name,
        Role: user => user.role,
        Centre: user => user.centreName,
        Active: user => (user.active ? 'yes' : 'no'),
        'Last sign-in': user => formatTime(user.lastSignInAt),
      }),
  },
  {
    usage: 'user:deactivate',
    about:
      "End the access of an administrator or of a member of a centre's staff, at once.",
    options: EMAIL_OPTION,
    schema: userChoice,
    async run(services, { email }) {
      const db = services.get(DATABASE);
      const user = await services
        .get(UsersService)
        .find(db, { email, active: true });
      if (!user)
        throw new StartupError(`No active user has the address ${email}.`);
      if (user.businessId) {
        throw new StartupError(
          `${email} belongs to a business. In the app, an administrator suspends a business, and its main user deactivates a sub-user.`,
        );
      }
      await services.get(SessionsService).deactivate(db, { id: user.id });
      return { id: user.id };
    },
    show: (_, { email }) => [
      `${email} is signed out, and can no longer sign in.`,
    ],
  },
];
