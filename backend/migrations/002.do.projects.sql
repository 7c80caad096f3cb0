-- Records are upserted on (id, project_id), and id is also unique by itself. Two projects that race
-- to create one id therefore get a unique violation, and neither overwrites the other's row.
-- UNIQUE (project_id, revision) is the index that a pull reads.

CREATE TABLE projects (
  id                    uuid PRIMARY KEY,
  name                  text NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  archived              boolean NOT NULL,
  deletion_requested_at timestamptz CHECK (deletion_requested_at IS NULL OR archived),
  created_by            uuid NOT NULL REFERENCES users,
  created_at            timestamptz NOT NULL,
  updated_at            timestamptz NOT NULL,
  field_updated_at      jsonb NOT NULL,
  revision              bigint NOT NULL
);

CREATE TYPE member_role AS ENUM ('admin', 'editor', 'viewer');

CREATE TABLE memberships (
  project_id   uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  user_id      uuid NOT NULL REFERENCES users,
  display_name text NOT NULL,
  email        text NOT NULL,
  role         member_role NOT NULL,
  invited_by   uuid NOT NULL REFERENCES users,
  joined_at    timestamptz NOT NULL,
  removed      boolean NOT NULL,
  revision     bigint NOT NULL,
  PRIMARY KEY (project_id, user_id),
  UNIQUE (project_id, revision)
);
CREATE INDEX memberships_user_index ON memberships (user_id);

CREATE TABLE invites (
  id         uuid NOT NULL UNIQUE,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  email      text NOT NULL,
  role       member_role NOT NULL,
  code       text NOT NULL CHECK (length(code) = 10),
  invited_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  removed    boolean NOT NULL,
  revision   bigint NOT NULL,
  PRIMARY KEY (id, project_id),
  UNIQUE (project_id, revision)
);
CREATE INDEX invites_pending_index ON invites (email, code) WHERE NOT removed;

CREATE TYPE asset_type AS ENUM ('trap', 'bait_station', 'marker', 'other');
CREATE TYPE asset_status AS ENUM ('active', 'retired');

CREATE TABLE assets (
  id                  uuid NOT NULL UNIQUE,
  project_id          uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  type                asset_type NOT NULL,
  code                text NOT NULL CHECK (length(code) BETWEEN 1 AND 60),
  -- Computed by the application, because lower() depends on the locale of the database.
  code_key            text COLLATE "C" NOT NULL,
  label               text NOT NULL CHECK (length(label) <= 80),
  lat                 double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng                 double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m          double precision CHECK (accuracy_m >= 0),
  check_interval_days integer NOT NULL CHECK (check_interval_days BETWEEN 1 AND 365),
  status              asset_status NOT NULL,
  notes               text NOT NULL CHECK (length(notes) <= 2000),
  last_check_at       timestamptz,
  created_by          uuid NOT NULL REFERENCES users,
  device_id           uuid NOT NULL REFERENCES devices,
  created_at          timestamptz NOT NULL,
  updated_at          timestamptz NOT NULL,
  field_updated_at    jsonb NOT NULL,
  revision            bigint NOT NULL,
  PRIMARY KEY (id, project_id),
  UNIQUE (project_id, revision),
  -- Checked at the end of the statement, so that one push can exchange two codes.
  UNIQUE (code_key, project_id) DEFERRABLE
);

CREATE TYPE event_kind AS ENUM
  ('check', 'catch', 'bait_refill', 'maintenance', 'observation', 'activity', 'other');
CREATE TYPE trap_state AS ENUM ('set', 'sprung', 'damaged', 'missing');

CREATE TABLE events (
  id               uuid NOT NULL UNIQUE,
  project_id       uuid NOT NULL,
  asset_id         uuid,
  kind             event_kind NOT NULL,
  species          text CHECK (length(species) BETWEEN 1 AND 60),
  count            integer CHECK (count BETWEEN 1 AND 999),
  trap_state       trap_state,
  rebaited         boolean NOT NULL,
  bait_type        text CHECK (length(bait_type) BETWEEN 1 AND 60),
  bait_used_g      double precision CHECK (bait_used_g >= 0),
  duration_minutes integer CHECK (duration_minutes > 0),
  notes            text NOT NULL CHECK (length(notes) <= 2000),
  photo_ids        uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 10),
  lat              double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng              double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m       double precision CHECK (accuracy_m >= 0),
  asset_distance_m double precision CHECK (asset_distance_m >= 0),
  occurred_at      timestamptz NOT NULL,
  user_id          uuid NOT NULL,
  device_id        uuid NOT NULL REFERENCES devices,
  created_at       timestamptz NOT NULL,
  received_at      timestamptz NOT NULL,
  edited_at        timestamptz,
  voided           boolean NOT NULL,
  void_reason      text CHECK (length(void_reason) BETWEEN 1 AND 200),
  revision         bigint NOT NULL,
  PRIMARY KEY (id, project_id),
  UNIQUE (project_id, revision),
  FOREIGN KEY (project_id, user_id) REFERENCES memberships ON DELETE CASCADE,
  FOREIGN KEY (asset_id, project_id) REFERENCES assets ON DELETE CASCADE,
  CONSTRAINT events_catch_check
    CHECK (kind <> 'catch' OR (species IS NOT NULL AND count IS NOT NULL)),
  CONSTRAINT events_voided_check CHECK (voided = (void_reason IS NOT NULL))
);
CREATE INDEX events_asset_index ON events (asset_id, least(occurred_at, received_at));

CREATE TYPE photo_parent_type AS ENUM ('asset', 'event');

CREATE TABLE photos (
  id          uuid NOT NULL UNIQUE,
  project_id  uuid NOT NULL,
  parent_type photo_parent_type NOT NULL,
  parent_id   uuid NOT NULL,
  width       integer NOT NULL CHECK (width > 0),
  height      integer NOT NULL CHECK (height > 0),
  taken_at    timestamptz NOT NULL,
  user_id     uuid NOT NULL,
  remote_key  uuid NOT NULL UNIQUE,
  removed     boolean NOT NULL CHECK (parent_type = 'asset' OR NOT removed),
  revision    bigint NOT NULL,
  PRIMARY KEY (id, project_id),
  UNIQUE (project_id, revision),
  FOREIGN KEY (project_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

-- 'done' is derived from events and never stored.
CREATE TYPE assignment_state AS ENUM ('open', 'cancelled');

CREATE TABLE assignments (
  id               uuid NOT NULL UNIQUE,
  project_id       uuid NOT NULL,
  title            text NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  asset_ids        uuid[] NOT NULL CHECK (cardinality(asset_ids) BETWEEN 1 AND 2000),
  assignee_id      uuid NOT NULL,
  due_date         date NOT NULL,
  state            assignment_state NOT NULL,
  created_by       uuid NOT NULL REFERENCES users,
  created_at       timestamptz NOT NULL,
  updated_at       timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL,
  revision         bigint NOT NULL,
  PRIMARY KEY (id, project_id),
  UNIQUE (project_id, revision),
  FOREIGN KEY (project_id, assignee_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE audit_log (
  -- The write id. Its uniqueness is what makes a repeated push safe.
  id              uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  project_id      uuid NOT NULL,
  -- The record in whose history the entry is listed. For an asset's photo, that is the asset.
  record_id       uuid NOT NULL,
  entity          text NOT NULL,
  op              text NOT NULL,
  payload         json NOT NULL,
  -- The push result of the first delivery.
  outcome         json NOT NULL,
  user_id         uuid NOT NULL,
  device_id       uuid NOT NULL,
  updated_at      timestamptz NOT NULL,
  received_at     timestamptz NOT NULL,
  FOREIGN KEY (project_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX audit_log_record_index ON audit_log (project_id, record_id);
