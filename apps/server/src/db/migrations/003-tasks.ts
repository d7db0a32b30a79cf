export const tasks = `
create table tasks (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  version bigint not null,
  title text not null check (title <> ''),
  notes text not null,
  emoji text not null,
  assignee_id uuid,
  reward_minor bigint not null check (reward_minor >= 0),
  currency text not null,
  due_date date,
  due_time text check (due_time is null or due_date is not null),
  state text not null check (
    state in ('assigned', 'in_progress', 'done', 'approved', 'rejected', 'missed', 'skipped')
  ),
  attempt integer not null,
  steps integer not null,
  needs_parent boolean not null,
  reject_reason text,
  creator_id uuid,
  created_at bigint not null,
  done_by uuid,
  recorded_by uuid,
  completed_at bigint,
  decided_by uuid,
  decided_at bigint,
  paid_at bigint,
  deleted_at bigint,
  settled_at bigint,
  primary key (household_id, id),
  foreign key (household_id, assignee_id) references members,
  foreign key (household_id, creator_id) references members,
  foreign key (household_id, done_by) references members,
  foreign key (household_id, recorded_by) references members,
  foreign key (household_id, decided_by) references members,
  constraint nobody_decides_their_own check (decided_by <> assignee_id),
  constraint only_approved_work_is_paid
    check (paid_at is null or (state = 'approved' and deleted_at is null))
);

create index on tasks (household_id, version);

create index on tasks (household_id, settled_at);

create index on tasks (household_id, created_at, id);

create table task_events (
  household_id uuid not null,
  id uuid not null,
  version bigint not null,
  task_id uuid not null,
  step integer not null,
  kind text not null,
  actor_id uuid,
  subject_id uuid,
  reason text,
  from_minor bigint,
  to_minor bigint,
  currency text not null,
  tapped_at bigint not null,
  created_at bigint not null,
  primary key (household_id, id),
  unique (household_id, task_id, step),
  foreign key (household_id, task_id) references tasks on delete cascade,
  foreign key (household_id, actor_id) references members,
  foreign key (household_id, subject_id) references members
);

create index on task_events (household_id, version);

create index on task_events (household_id, created_at);

create table reminders (
  household_id uuid not null,
  id uuid not null,
  version bigint not null,
  task_id uuid not null,
  from_id uuid not null,
  to_id uuid not null,
  sent_at bigint not null,
  primary key (household_id, id),
  foreign key (household_id, task_id) references tasks on delete cascade,
  foreign key (household_id, from_id) references members,
  foreign key (household_id, to_id) references members
);

create index on reminders (household_id, task_id);

create table notifications (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  version bigint not null,
  recipient_id uuid not null,
  kind text not null,
  actor_id uuid,
  task_id uuid,
  task jsonb,
  created_at bigint not null,
  read_at bigint,
  primary key (household_id, id),
  foreign key (household_id, recipient_id) references members,
  foreign key (household_id, actor_id) references members,
  foreign key (household_id, task_id) references tasks
);

create index on notifications (household_id, version);

create index on notifications (household_id, created_at)`;
