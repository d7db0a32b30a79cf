export const sync = `
-- A household's latest commit, and the row that every writer locks first. A device whose cursor is
-- older than reset_version gets a fresh snapshot.
create table heads (
  household_id uuid primary key references households on delete cascade,
  version bigint not null,
  token text not null,
  reset_version bigint not null
);

create table commits (
  household_id uuid not null references households on delete cascade,
  version bigint not null,
  token text not null,
  committed_at bigint not null,
  primary key (household_id, version)
);

create index on commits (committed_at);

-- The actor is a member, or a session that has none.
create table receipts (
  household_id uuid not null references households on delete cascade,
  actor_id uuid not null,
  command_id uuid not null,
  refusal jsonb,
  primary key (household_id, command_id, actor_id)
);

create table outbox (
  key text primary key,
  kind text not null,
  payload jsonb not null,
  run_at bigint not null,
  attempts integer not null
);

create index on outbox (run_at)`;
