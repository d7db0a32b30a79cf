export const households = `
create table households (
  id uuid primary key,
  household_id uuid not null check (household_id = id),
  version bigint not null,
  name text not null,
  currency text not null,
  auto_approve boolean not null,
  pay_day_weekday integer not null check (pay_day_weekday between 0 and 6),
  pay_day_time text not null,
  time_zone text not null,
  created_by uuid not null,
  created_at bigint not null,
  unique (household_id, id)
);

create table members (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  version bigint not null,
  user_id uuid references users deferrable initially deferred,
  name text not null,
  avatar text not null,
  colour text not null,
  role text not null check (role in ('parent', 'child')),
  was_parent boolean not null,
  muted_kinds jsonb not null,
  joined_at bigint not null,
  removed_at bigint,
  primary key (household_id, id)
);

create index on members (user_id);

create unique index one_household_per_user on members (user_id) where removed_at is null;

-- A session is a user's, or else a household's own. A revoked one stays, so that its device can be
-- told to wipe itself.
create table sessions (
  id uuid primary key,
  user_id uuid references users,
  household_id uuid references households,
  device_name text not null,
  time_zone text not null,
  may_start_household boolean not null,
  last_seen_at bigint not null,
  revoked_at bigint,
  check (revoked_at is not null or (user_id is null) <> (household_id is null))
);

create index on sessions (user_id);

create table invites (
  id uuid primary key,
  household_id uuid not null references households on delete cascade,
  code_hash text not null unique,
  role text not null check (role in ('parent', 'child')),
  created_by uuid not null,
  expires_at bigint not null,
  used_by uuid,
  secret_hash text,
  session_id uuid references sessions,
  foreign key (household_id, created_by) references members,
  foreign key (household_id, used_by) references members deferrable initially deferred
)`;
