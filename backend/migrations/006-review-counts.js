const COUNTED = Object.entries({
  pending: row => `${row}.status = 'pending'`,
  approved: row => `${row}.status = 'approved'`,
  rejected: row => `${row}.status = 'rejected'`,
  suspended: row => `${row}.status = 'suspended'`,
  flagged: row => `${row}.status = 'pending' and ${row}.flagged`,
  resubmitted: row => `${row}.status = 'pending' and ${row}.resubmitted`,
});

const share = (counts, row) =>
  `((${counts(row)} and ${row}.closed_at is null) is true)::int`;

// Every open console polls these, so they are kept rather than counted. The trigger waits
// until commit: the row is then the last lock that a transaction takes, and cannot deadlock.
export const up = knex =>
  knex.raw(`
    create table review_counts as
      select ${COUNTED.map(([name, counts]) => `coalesce(sum(${share(counts, 'businesses')}), 0)::int as ${name}`)}
      from businesses;

    create function keep_review_counts() returns trigger language plpgsql as $$
    begin
      update review_counts set
        ${COUNTED.map(([name, counts]) => `${name} = ${name} + ${share(counts, 'new')} - ${share(counts, 'old')}`)};
      return null;
    end $$;

    create constraint trigger keep_review_counts
      after insert or delete or update of status, flags, resubmitted, closed_at on businesses
      initially deferred for each row execute function keep_review_counts();
  `);

export const down = knex =>
  knex.raw(
    'drop function keep_review_counts cascade; drop table review_counts',
  );
