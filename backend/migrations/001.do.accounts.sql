CREATE TABLE users (
  id            uuid PRIMARY KEY,
  email         text NOT NULL UNIQUE CHECK (email = lower(email) AND length(email) <= 254),
  display_name  text NOT NULL CHECK (length(display_name) BETWEEN 1 AND 80),
  password_hash text NOT NULL,
  created_at    timestamptz NOT NULL
);

CREATE TABLE devices (
  id              uuid PRIMARY KEY,
  user_id         uuid NOT NULL REFERENCES users,
  installation_id text NOT NULL,
  platform        text NOT NULL,
  app_version     text NOT NULL,
  registered_at   timestamptz NOT NULL,
  last_seen_at    timestamptz NOT NULL,
  revoked         boolean NOT NULL DEFAULT false
);
CREATE INDEX devices_user_index ON devices (user_id);
CREATE UNIQUE INDEX devices_installation_index ON devices (user_id, installation_id)
  WHERE NOT revoked;

CREATE TABLE sessions (
  token_hash   text PRIMARY KEY,
  user_id      uuid NOT NULL REFERENCES users,
  device_id    uuid REFERENCES devices,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);
