-- The application checks every write before it saves it. These triggers also refuse what a faulty
-- query or a manual statement would do. The writing user is the transaction-local setting
-- traptally.user_id.

CREATE FUNCTION get_writer_id() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('traptally.user_id', true), '')::uuid
$$;

-- A STABLE function sees the database as it was before the calling statement, and a push is saved
-- by one statement. So an admin can give up the role in the same push that uses it, and a project
-- that is not visible yet is one that the writer is creating.
CREATE FUNCTION require_writer_role(target_project_id uuid, allowed_roles text[]) RETURNS void
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM memberships
    WHERE project_id = target_project_id AND user_id = get_writer_id()
      AND NOT removed AND role::text = ANY (allowed_roles)
  ) AND EXISTS (SELECT FROM projects WHERE id = target_project_id) THEN
    RAISE insufficient_privilege USING MESSAGE = format(
      'traptally.user_id must be an %s of project %s, got %L',
      array_to_string(allowed_roles, ' or '), target_project_id, get_writer_id());
  END IF;
END $$;

-- Roles. The record tables are checked once per statement, since a push saves hundreds of rows.

CREATE FUNCTION check_record_writer() RETURNS trigger LANGUAGE plpgsql STABLE AS $$
BEGIN
  PERFORM require_writer_role(project_id, TG_ARGV) FROM written_rows GROUP BY project_id;
  RETURN NULL;
END $$;

CREATE TRIGGER check_insert_role AFTER INSERT ON assets REFERENCING NEW TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin', 'editor');
CREATE TRIGGER check_update_role AFTER UPDATE ON assets REFERENCING OLD TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin', 'editor');
CREATE TRIGGER check_insert_role AFTER INSERT ON events REFERENCING NEW TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin', 'editor');
CREATE TRIGGER check_update_role AFTER UPDATE ON events REFERENCING OLD TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin', 'editor');
CREATE TRIGGER check_insert_role AFTER INSERT ON photos REFERENCING NEW TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin', 'editor');
CREATE TRIGGER check_update_role AFTER UPDATE ON photos REFERENCING OLD TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin', 'editor');
CREATE TRIGGER check_insert_role AFTER INSERT ON assignments REFERENCING NEW TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin');
CREATE TRIGGER check_update_role AFTER UPDATE ON assignments REFERENCING OLD TABLE written_rows
  EXECUTE FUNCTION check_record_writer('admin');

CREATE FUNCTION check_project_writer() RETURNS trigger LANGUAGE plpgsql STABLE AS $$
BEGIN
  PERFORM require_writer_role(OLD.id, '{admin}');
  RETURN NEW;
END $$;

-- Every member's write advances the project's revision.
CREATE TRIGGER check_role BEFORE UPDATE ON projects FOR EACH ROW
  WHEN (to_jsonb(OLD) - 'revision' <> to_jsonb(NEW) - 'revision')
  EXECUTE FUNCTION check_project_writer();

-- An invited user may add their own membership, with the role of the invite.
CREATE FUNCTION check_membership_writer() RETURNS trigger LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM invites JOIN users USING (email)
    WHERE users.id = get_writer_id() AND project_id = NEW.project_id AND NOT removed
      AND (role = 'admin' OR (role = NEW.role AND users.id = NEW.user_id))
  ) THEN
    PERFORM require_writer_role(NEW.project_id, '{admin}');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER check_role BEFORE INSERT OR UPDATE ON memberships FOR EACH ROW
  EXECUTE FUNCTION check_membership_writer();

-- An invited user may mark their own invites as used.
CREATE FUNCTION check_invite_writer() RETURNS trigger LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM invites JOIN users USING (email)
    WHERE users.id = get_writer_id() AND project_id = NEW.project_id AND NOT removed
      AND (role = 'admin' OR (email = NEW.email AND NEW.removed))
  ) THEN
    PERFORM require_writer_role(NEW.project_id, '{admin}');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER check_role BEFORE INSERT OR UPDATE ON invites FOR EACH ROW
  EXECUTE FUNCTION check_invite_writer();

-- Append-only history.

CREATE FUNCTION check_event_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns CONSTANT text[] := '{notes,edited_at,voided,void_reason,revision}';
BEGIN
  IF to_jsonb(OLD) - mutable_columns <> to_jsonb(NEW) - mutable_columns THEN
    RAISE restrict_violation USING MESSAGE =
      format('Only %s of event %s may change', mutable_columns, OLD.id);
  END IF;
  IF OLD.voided AND NEW.void_reason IS DISTINCT FROM OLD.void_reason THEN
    RAISE restrict_violation USING MESSAGE = format('The voiding of event %s is final', OLD.id);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER check_columns BEFORE UPDATE ON events FOR EACH ROW
  EXECUTE FUNCTION check_event_update();

CREATE FUNCTION refuse_operation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = format('%s on %s is not allowed', TG_OP, TG_TABLE_NAME);
END $$;

CREATE TRIGGER refuse_update BEFORE UPDATE ON audit_log EXECUTE FUNCTION refuse_operation();

-- Deletion. A project can be deleted once its admin has requested it, and a project's rows only by
-- the cascade from that deletion.

CREATE TRIGGER refuse_delete BEFORE DELETE ON projects FOR EACH ROW
  WHEN (OLD.deletion_requested_at IS NULL) EXECUTE FUNCTION refuse_operation();

CREATE FUNCTION check_record_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM projects WHERE id IN (SELECT project_id FROM deleted_rows)) THEN
    RAISE restrict_violation USING MESSAGE =
      format('DELETE on %s is allowed only when the whole project is purged', TG_TABLE_NAME);
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY
    '{memberships,invites,assets,events,photos,assignments,audit_log}'::text[]
  LOOP
    EXECUTE format(
      'CREATE TRIGGER check_delete AFTER DELETE ON %I REFERENCING OLD TABLE deleted_rows
         EXECUTE FUNCTION check_record_delete()', table_name);
    EXECUTE format(
      'CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON %I EXECUTE FUNCTION refuse_operation()',
      table_name);
  END LOOP;
END $$;
