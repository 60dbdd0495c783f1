/** One script a format version. A released script never changes: add another after it. */
export const MIGRATIONS = [
  `
  CREATE TABLE account (id TEXT NOT NULL, authSubject TEXT NOT NULL, isLocked INTEGER NOT NULL);
  CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    body TEXT NOT NULL
  );
  CREATE TABLE media (id TEXT PRIMARY KEY, bytes INTEGER NOT NULL, uploadState TEXT NOT NULL);
  CREATE TABLE messages (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    fromAgent INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE pings (seq INTEGER PRIMARY KEY, serviceId TEXT NOT NULL, body TEXT NOT NULL);
  CREATE INDEX pingsByTrip ON pings (serviceId, seq);
  CREATE TABLE trackLogs (serviceId TEXT PRIMARY KEY, body TEXT NOT NULL);
  `,
  `
  UPDATE trackLogs SET body = json_set(
    json_remove(body, '$.odometer', '$.trail', '$.isSimulated'),
    '$.earlier', json_object(
      'latest', json_extract(body, '$.odometer.latest'),
      'distanceKm', json_extract(body, '$.odometer.metres') / 1000.0,
      'path', json_extract(body, '$.trail'),
      'stops', json_array(),
      'gaps', json_array()
    )
  );
  `,
  `
  CREATE TABLE acknowledged (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    at INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    mediaIds TEXT,
    body TEXT NOT NULL
  );
  CREATE INDEX acknowledgedByTime ON acknowledged (at, bytes);
  CREATE INDEX acknowledgedPhotos ON acknowledged (mediaIds) WHERE mediaIds IS NOT NULL;
  CREATE TABLE signOuts (token TEXT PRIMARY KEY);
  `,
];
