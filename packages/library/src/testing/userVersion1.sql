-- A user database at version 1, with a row in every table. Every later version must open it whole.
PRAGMA user_version = 1;

CREATE TABLE sources (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  options TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);
CREATE TABLE list_entries (
  source_id TEXT NOT NULL,
  list TEXT NOT NULL,
  item_key TEXT NOT NULL,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (source_id, list, item_key)
);
CREATE TABLE progress (
  source_id TEXT NOT NULL,
  item_key TEXT NOT NULL,
  episode_key TEXT NOT NULL,
  title TEXT NOT NULL,
  position_sec REAL NOT NULL,
  duration_sec REAL NOT NULL,
  finished INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (source_id, item_key, episode_key)
);
CREATE TABLE hidden_categories (
  source_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  category_id TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (source_id, kind, category_id)
);
CREATE TABLE preferences (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL,
  updated_at INTEGER NOT NULL
);
CREATE TABLE subtitle_choices (
  source_id TEXT NOT NULL,
  item_key TEXT NOT NULL,
  episode_key TEXT NOT NULL,
  label TEXT NOT NULL,
  online_id TEXT,
  delay_ms INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  text TEXT,
  PRIMARY KEY (source_id, item_key, episode_key)
);
CREATE TABLE source_checks (
  source_id TEXT PRIMARY KEY,
  checked_at INTEGER NOT NULL,
  report TEXT NOT NULL
);
CREATE TABLE facts (
  source_id TEXT NOT NULL,
  name TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (source_id, name)
);
CREATE TABLE events (at INTEGER NOT NULL, body TEXT NOT NULL);
CREATE TABLE hosts (
  source_id TEXT NOT NULL,
  host TEXT NOT NULL,
  purpose TEXT NOT NULL,
  last_at INTEGER NOT NULL,
  PRIMARY KEY (source_id, host, purpose)
);
CREATE TABLE account (
  user_id TEXT NOT NULL,
  attached_at INTEGER NOT NULL,
  cursor INTEGER NOT NULL,
  suspended INTEGER NOT NULL
);
CREATE TABLE account_records (
  table_name TEXT NOT NULL,
  record_key TEXT NOT NULL,
  source_id TEXT NOT NULL,
  version INTEGER NOT NULL DEFAULT -1,
  unsent_edits INTEGER NOT NULL DEFAULT 0,
  edited_at INTEGER,
  PRIMARY KEY (table_name, record_key)
);
CREATE INDEX outbox ON account_records (table_name) WHERE unsent_edits > 0;

INSERT INTO sources VALUES ('home', 'xtream', 'Evdeki yayın', '{"userAgent":"Box/2","liveFormat":"hls","guideShiftMinutes":60,"encoding":"windows-1254"}', 1799000000000, 1799000001000);
INSERT INTO list_entries VALUES ('home', 'favourite', 'live:7', 'live', 'Işık TV', 1799000002000);
INSERT INTO list_entries VALUES ('home', 'watchLater', 'movie:8', 'movie', 'Salt Road', 1799000003000);
INSERT INTO progress VALUES ('home', 'movie:8', '', 'Salt Road', 300.5, 6000, 0, 1799000004000);
INSERT INTO progress VALUES ('home', 'series:9', 'episode:10', 'Low Tide', 1190, 1200, 1, 1799000005000);
INSERT INTO hidden_categories VALUES ('home', 'live', '3', 1799000006000);
INSERT INTO preferences VALUES ('uiLanguage', '"tr"', 1799000007000);
INSERT INTO preferences VALUES ('analyticsOn', 'false', 1799000007000);
INSERT INTO subtitle_choices VALUES ('home', 'movie:8', '', 'Türkçe', 'salt-road.tr.srt', 1500, 1799000008000, 'WEBVTT');
INSERT INTO source_checks VALUES ('home', 1799000009000, '{"verdict":"ok","type":"xtream","httpStatus":null,"warnings":[],"counts":{"live":2,"movie":1,"series":1,"radio":0},"skippedRows":0,"unplayableRows":0,"account":null,"guide":null}');
INSERT INTO facts VALUES ('', 'colour', 'of the device');
INSERT INTO facts VALUES ('home', 'colour', 'of the source');
INSERT INTO events VALUES (1799000010000, '{"name":"app_opened"}');
INSERT INTO hosts VALUES ('home', 'panel.example', 'source', 1799000011000);
INSERT INTO account VALUES ('user-1', 1799000012000, 42, 0);
INSERT INTO account_records VALUES ('sources', '["home"]', 'home', 41, 1, 1799000013000);
