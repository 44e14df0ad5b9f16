-- Clearing `note` is the only permitted change, because a note can name a deleted account.
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND NEW.note IS NULL AND to_jsonb(NEW) - 'note' = to_jsonb(OLD) - 'note' THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION 'ledger_entries is append-only: % of entry % refused', TG_OP, OLD.id;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only
  BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
-- A table's row is rewritten on every action. Free space in its page keeps that update heap-only,
-- and the higher TOAST target keeps the compressed state in the row, within half a page.
ALTER TABLE tables SET (fillfactor = 50, toast_tuple_target = 3500);
--> statement-breakpoint
-- With the default, pglz, compression takes most of the time of a write.
ALTER TABLE tables ALTER COLUMN state SET COMPRESSION lz4;
--> statement-breakpoint
ALTER TABLE hands ALTER COLUMN record SET COMPRESSION lz4;
