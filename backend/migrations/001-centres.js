export const up = knex =>
  knex.raw(`
    create extension if not exists pg_trgm;

    create table centres (
      id uuid primary key default gen_random_uuid(),
      name text not null check (length(name) between 1 and 120),
      city text not null,
      address text not null,
      phone text not null,
      brands text[] not null check (cardinality(brands) > 0),
      offers_shipping boolean not null default false,
      payment_mode text not null default 'none'
        check (payment_mode in ('none', 'optional', 'required')),
      payment_page_url text,
      active boolean not null default true,
      search_text text not null,
      feed_key_hash bytea not null unique,
      sealed_payment_secret bytea not null,
      stock_updated_at timestamptz(3),
      stock_confirmed_at timestamptz(3),
      constraint card_payment_needs_a_page
        check (payment_mode = 'none' or payment_page_url is not null)
    );
  `);

export const down = knex => knex.raw('drop table centres');
