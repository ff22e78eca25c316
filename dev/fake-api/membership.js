import {
  BUSINESS_STATUSES,
  LINK_MOVES,
  LINK_STATUSES,
  MEMBERSHIP_MOVES,
  membershipActions,
} from '@otobanko/shared';
import {
  byId,
  countsOf,
  insert,
  listOf,
  now,
  refusal,
  update,
} from './replies.js';

/** Who is signed in, who is a member, and of which centres. Any code signs in. */
export function membershipCalls(
  { businesses, centres, links, users },
  session,
) {
  const ownBusiness = () => byId(businesses, session.user.businessId);
  const ownCentre = () => byId(centres, session.user.serviceCentreId);
  const ownedBy = id => row => row.businessId === id;
  const linkTo = ({ id }) =>
    links
      .filter(ownedBy(session.user.businessId))
      .find(link => link.centreId === id) ?? null;
  const withBusiness = link => ({
    ...link,
    business: byId(businesses, link.businessId),
  });

  const profile = () => ({
    user: session.user,
    business: ownBusiness() ?? null,
    centre: ownCentre() ?? null,
    approvedCentres: centres.filter(
      centre => linkTo(centre)?.status === 'approved',
    ),
  });

  const review = business => ({
    ...business,
    actions: membershipActions(business),
    users: users.filter(ownedBy(business.id)),
    links: links.filter(ownedBy(business.id)),
    related: [],
    changes: [],
    openOrders: 0,
  });
  const amend = (id, change) =>
    review(update(businesses, id, { ...change, version: change.version + 1 }));

  function signIn(email) {
    session.user = users.find(user => user.email === email);
    if (!session.user) throw refusal('wrong_code');
    return { accessToken: 'access', refreshToken: 'refresh', ...profile() };
  }

  function signOut() {
    session.user = null;
  }

  return {
    auth: {
      sendCode: ({ email }) => ({ challengeId: email }),
      login: ({ challengeId }) => signIn(challengeId),
      logout: signOut,
      profile,
      deleteAccount: signOut,
    },
    applications: {
      create: form =>
        signIn(update(businesses, 'applicant', { name: form.name }).email),
      get: ownBusiness,
      update: form => Object.assign(ownBusiness(), form, { status: 'pending' }),
    },
    admin: {
      list: query => listOf(businesses, query),
      counts: () =>
        countsOf(businesses, [...BUSINESS_STATUSES, 'flagged', 'resubmitted']),
      get: id => review(byId(businesses, id)),
      decide(id, { action, version }) {
        const { to, closes } = MEMBERSHIP_MOVES[action];
        return amend(
          id,
          closes ? { version, closedAt: now() } : { version, status: to },
        );
      },
      setLimit: amend,
      replaceEmail: amend,
      addNote: (id, note) =>
        insert(byId(businesses, id).notes, {
          ...note,
          at: now(),
          by: session.user,
        }),
    },
    centres: {
      list: () =>
        listOf(centres.map(centre => ({ ...centre, link: linkTo(centre) }))),
      settings: ownCentre,
      updateSettings: change => Object.assign(ownCentre(), change),
    },
    links: {
      apply: centreId =>
        insert(links, {
          centreId,
          businessId: session.user.businessId,
          status: 'pending',
          appliedAt: now(),
        }),
      list: query => ({
        ...listOf(links.map(withBusiness), query),
        counts: countsOf(links, LINK_STATUSES),
      }),
      decide: (id, { action, reason }) =>
        withBusiness(
          update(links, id, { status: LINK_MOVES[action].to, reason }),
        ),
    },
    subUsers: {
      list() {
        const { id, subUserLimit } = ownBusiness();
        const subUsers = users
          .filter(ownedBy(id))
          .filter(user => user.role === 'sub');
        return {
          ...listOf(subUsers),
          used: subUsers.filter(user => user.active).length,
          limit: subUserLimit,
        };
      },
      invite: person =>
        insert(users, {
          ...person,
          role: 'sub',
          active: true,
          businessId: session.user.businessId,
        }),
      setActive: (id, active) => update(users, id, { active }),
    },
  };
}
