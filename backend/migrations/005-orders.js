export const up = knex =>
  knex.raw(`
    create table carts (
      user_id uuid primary key references users,
      version integer not null default 0
    );

    create table cart_items (
      user_id uuid not null references carts on delete cascade,
      id uuid not null,
      position integer not null,
      centre_id uuid not null references centres,
      part_number text not null,
      brand text not null,
      quantity integer not null check (quantity between 1 and 999),
      price_seen numeric(9, 2) not null check (price_seen >= 0),
      primary key (user_id, id),
      unique (user_id, centre_id, part_number, brand) deferrable
    );

    create table orders (
      id uuid primary key default gen_random_uuid(),
      number text not null unique check (number ~ '^ORD-[0-9]{4}-[0-9]{6,}$'),
      business_id uuid not null references businesses,
      placed_by_user_id uuid not null references users,
      centre_id uuid not null references centres,
      delivery text not null check (delivery in ('pickup', 'shipping')),
      shipping_address jsonb,
      invoice_address jsonb not null,
      note text not null default '' check (length(note) <= 500),
      subtotal numeric(15, 2) not null check (subtotal > 0),
      line_count integer not null check (line_count between 1 and 200),
      status text not null default 'submitted' check (status in
        ('submitted', 'accepted', 'rejected', 'ready', 'shipped', 'completed', 'cancelled')),
      payment_choice text not null check (payment_choice in ('pay_now', 'later')),
      payment_status text not null
        check (payment_status in ('not_required', 'unpaid', 'pending', 'paid', 'failed')),
      payment_was_required boolean not null default false,
      times_paid integer not null default 0,
      idempotency_key text not null,
      request_hash bytea not null,
      search_text text not null,
      created_at timestamptz(3) not null,
      unique (placed_by_user_id, idempotency_key),
      check ((delivery = 'shipping') = (shipping_address is not null)),
      check (status <> 'ready' or delivery = 'pickup'),
      check (status <> 'shipped' or delivery = 'shipping'),
      check ((payment_status = 'paid') = (times_paid > 0))
    );
    create index on orders (business_id, created_at, id);
    create index on orders (centre_id, created_at, id);
    create index on orders (centre_id, status, created_at, id);
    create index on orders using gin (search_text gin_trgm_ops) with (fastupdate = off);

    create table order_lines (
      order_id uuid not null references orders,
      position integer not null,
      cart_user_id uuid not null,
      cart_item_id uuid not null,
      part_number text not null,
      brand text not null,
      description text not null,
      quantity integer not null check (quantity between 1 and 999),
      unit_price numeric(9, 2) not null check (unit_price > 0),
      line_total numeric(12, 2) not null check (line_total = quantity * unit_price),
      primary key (order_id, position),
      constraint a_cart_line_is_ordered_once unique (cart_item_id, cart_user_id)
    );

    create table status_events (
      id bigint primary key generated always as identity,
      order_id uuid not null references orders,
      "from" text not null,
      "to" text not null,
      by_user_id uuid not null references users,
      reason text check (length(reason) <= 500),
      at timestamptz(3) not null default clock_timestamp(),
      unique (order_id, "from")
    );

    create table payment_attempts (
      id uuid primary key default gen_random_uuid(),
      order_id uuid not null references orders,
      reference text not null unique check (reference ~ '^[A-Za-z0-9]+$'),
      amount numeric(15, 2) not null,
      state text not null default 'started'
        check (state in ('started', 'succeeded', 'failed', 'abandoned')),
      awaits_callback boolean not null default false,
      centre_reference text,
      at timestamptz not null default clock_timestamp(),
      heard_at timestamptz not null default now()
    );
    create index on payment_attempts (order_id);
    create unique index one_open_attempt_per_order on payment_attempts (order_id)
      where state = 'started';

    -- Numbers restart each year. A counter row would make every order wait for the one
    -- before it to commit, so each year remembers where one shared sequence stood instead.
    create sequence order_serial minvalue 0;
    select setval('order_serial', 0);
    create table order_years (year integer primary key, serial_before bigint not null);

    create function next_order_number(placed_at timestamptz) returns text language plpgsql as $$
    declare
      this_year integer = extract(year from placed_at at time zone 'Europe/Istanbul');
      serial text;
    begin
      insert into order_years select this_year, last_value from order_serial on conflict do nothing;
      select nextval('order_serial') - serial_before into serial
        from order_years where year = this_year;
      return format('ORD-%s-%s', this_year, lpad(serial, greatest(6, length(serial)), '0'));
    end $$;
  `);

export const down = knex =>
  knex.raw(`
    drop function next_order_number;
    drop sequence order_serial;
    drop table order_years, payment_attempts, status_events, order_lines, orders, cart_items, carts;
  `);
