export const money = `
create table payouts (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  version bigint not null,
  child_id uuid not null,
  kind text not null check (kind in ('payment', 'write_off')),
  total_minor bigint not null,
  amount_minor bigint not null check (amount_minor >= 0),
  currency text not null,
  note text not null,
  paid_by uuid not null,
  paid_at bigint not null,
  voided_by uuid,
  voided_at bigint,
  primary key (household_id, id),
  foreign key (household_id, child_id) references members,
  foreign key (household_id, paid_by) references members,
  foreign key (household_id, voided_by) references members,
  check ((voided_by is null) = (voided_at is null))
);

create index on payouts (household_id, version);

create index on payouts (household_id, paid_at);

create table entries (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  version bigint not null,
  child_id uuid not null,
  kind text not null check (
    kind in ('allowance', 'bonus', 'deduction', 'advance', 'carry_over', 'reversal')
  ),
  amount_minor bigint not null check (amount_minor <> 0),
  currency text not null,
  reason text not null,
  source_payout_id uuid,
  created_by uuid,
  created_at bigint not null,
  paid_at bigint,
  primary key (household_id, id),
  foreign key (household_id, child_id) references members,
  foreign key (household_id, created_by) references members,
  foreign key (household_id, source_payout_id) references payouts,
  check ((source_payout_id is not null) = (kind in ('carry_over', 'reversal')))
);

create index on entries (household_id, version);

create index on entries (household_id, paid_at);

create table payout_lines (
  household_id uuid not null,
  id uuid not null,
  version bigint not null,
  payout_id uuid not null,
  task_id uuid,
  entry_id uuid,
  amount_minor bigint not null,
  is_live boolean not null,
  primary key (household_id, id),
  foreign key (household_id, payout_id) references payouts on delete cascade,
  foreign key (household_id, task_id) references tasks,
  foreign key (household_id, entry_id) references entries,
  check ((task_id is null) <> (entry_id is null))
);

create index on payout_lines (household_id, payout_id);

create unique index one_live_payout_per_task on payout_lines (household_id, task_id) where is_live;

create unique index one_live_payout_per_entry on payout_lines (household_id, entry_id) where is_live`;
