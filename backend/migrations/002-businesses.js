export const up = knex =>
  knex.raw(`
    create table businesses (
      id uuid primary key default gen_random_uuid(),
      name text not null check (length(name) between 1 and 120),
      tax_id text check (tax_id ~ '^[0-9]{10,11}$'),
      tax_office text not null,
      type text not null
        check (type in ('garage', 'parts_shop', 'wholesaler', 'insurer', 'fleet', 'other')),
      phone text,
      status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'suspended')),
      reject_reason text,
      reject_fields text[] not null default '{}',
      suspend_reason text,
      resubmitted boolean not null default false,
      tax_id_flags text[] not null default '{}',
      flags text[] not null default '{}',
      flagged boolean not null generated always as (cardinality(flags) > 0) stored,
      address_key text,
      search_text text not null,
      sub_user_limit integer not null default 0 check (sub_user_limit >= 0),
      default_address_id uuid,
      version integer not null default 1,
      created_at timestamptz(3) not null default now(),
      submitted_at timestamptz(3) not null default now(),
      privacy_read_at timestamptz(3) not null default now(),
      closed_at timestamptz(3),
      check (closed_at is not null or num_nulls(tax_id, phone, default_address_id) = 0)
    );
    create unique index one_business_per_tax_id on businesses (tax_id) where closed_at is null;
    create index on businesses (tax_id);
    create index on businesses (phone);
    create index on businesses using hash (address_key);
    create index on businesses (submitted_at, id);
    create index on businesses (status, submitted_at, id);
    create index on businesses (status, submitted_at, id) where flagged;
    create index on businesses (status, submitted_at, id) where resubmitted;
    create index on businesses using gin (search_text gin_trgm_ops) with (fastupdate = off);

    create table addresses (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      label text not null,
      line text not null,
      district text not null,
      city text not null,
      postcode text not null check (postcode ~ '^[0-9]{5}$'),
      phone text not null,
      created_at timestamptz(3) not null default clock_timestamp(),
      unique (business_id, id)
    );
    alter table businesses add foreign key (id, default_address_id)
      references addresses (business_id, id) deferrable initially deferred;

    create table users (
      id uuid primary key default gen_random_uuid(),
      external_subject text not null unique default gen_random_uuid(),
      business_id uuid references businesses,
      service_centre_id uuid references centres,
      role text not null check (role in ('main', 'sub', 'centre_staff', 'admin')),
      name text,
      email text,
      phone text,
      language text not null default 'tr' check (language in ('tr', 'en')),
      active boolean not null default true,
      last_sign_in_at timestamptz(3),
      created_at timestamptz(3) not null default now(),
      check ((role in ('main', 'sub')) = (business_id is not null)),
      check ((role = 'centre_staff') = (service_centre_id is not null)),
      check (not active or (name is not null and email is not null))
    );
    create unique index one_active_user_per_email on users (email) where active;
    create unique index one_main_user_per_business on users (business_id) where role = 'main';
    create index on users (business_id, created_at);
    create index on users (service_centre_id) where service_centre_id is not null;

    create table business_history (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      version integer not null,
      kind text not null,
      by_user_id uuid not null references users deferrable initially deferred,
      reason text check (length(reason) <= 500),
      fields text[] not null default '{}',
      changes jsonb not null default '[]',
      at timestamptz(3) not null default clock_timestamp(),
      unique (business_id, version)
    );

    -- History is append-only, except that deleting an account blanks its personal details.
    create function keep_history() returns trigger language plpgsql as $$
    begin
      old.reason = null;
      old.changes = '[]';
      if new is distinct from old then
        raise exception 'business_history is append-only';
      end if;
      return new;
    end $$;
    create trigger keep_history before update or delete on business_history
      for each row execute function keep_history();

    create table review_notes (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      by_user_id uuid not null references users,
      text text not null check (length(text) between 1 and 500),
      at timestamptz(3) not null default now()
    );
    create index on review_notes (business_id);

    create table links (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      centre_id uuid not null references centres,
      status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'revoked')),
      reason text check (length(reason) <= 500),
      applied_at timestamptz(3) not null default now(),
      decided_at timestamptz(3),
      business_closed boolean not null default false,
      unique (business_id, centre_id)
    );
    create index on links (centre_id, status, applied_at, id) where not business_closed;

    -- Who may search and order where.
    create view trading_links as
      select links.business_id, links.centre_id
      from links join centres on centres.id = links.centre_id
      where links.status = 'approved' and centres.active;
  `);

export const down = knex =>
  knex.raw(`
    drop table links, review_notes, business_history, users, addresses, businesses cascade;
    drop function keep_history;
  `);
