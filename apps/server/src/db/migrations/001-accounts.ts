export const accounts = `
create table identity (
  is_only boolean primary key check (is_only),
  server_id uuid not null,
  secret text not null
);

create table users (
  id uuid primary key,
  email text unique,
  created_at bigint not null
);

create table email_codes (
  email_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at bigint not null
);

create table setup_links (
  token_hash text primary key,
  expires_at bigint not null
);

create table throttles (
  key text primary key,
  count integer not null,
  expires_at bigint not null
)`;
