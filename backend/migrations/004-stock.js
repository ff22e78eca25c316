export const up = knex =>
  knex.raw(`
    create table stock_items (
      centre_id uuid not null references centres,
      part_number text collate "C" not null check (length(part_number) between 1 and 40),
      brand_key text collate "C" not null,
      brand text not null,
      description text not null,
      unit_price numeric(9, 2) not null check (unit_price > 0),
      currency text not null default 'TRY' check (currency = 'TRY'),
      quantity integer not null check (quantity >= 0),
      updated_at timestamptz(3) not null default now(),
      primary key (centre_id, part_number, brand_key)
    );
  `);

export const down = knex => knex.raw('drop table stock_items');
