const INTERNAL_ID = '00000000-0000-4000-8000-00000000000';

export const first: readonly string[] = [
  `create table genres (
    id text primary key,
    name text not null,
    folded text not null unique,
    builtIn integer not null,
    colour text not null,
    sortOrder integer not null
  ) strict`,
  // Built-in genres have the same ids on every device, so that backups agree on them.
  `insert into genres values
    ('${INTERNAL_ID}1', 'Cooking', 'cooking', 1, '#C98A00', 0),
    ('${INTERNAL_ID}2', 'Food', 'food', 1, '#C8431B', 1),
    ('${INTERNAL_ID}3', 'Travel', 'travel', 1, '#1668B3', 2),
    ('${INTERNAL_ID}4', 'Animals', 'animals', 1, '#00866B', 3),
    ('${INTERNAL_ID}5', 'Fashion', 'fashion', 1, '#B860B0', 4),
    ('${INTERNAL_ID}6', 'Other', 'other', 1, '#57514B', 5)`,

  // Long texts come last, so that reading a card never follows a row's overflow pages.
  `create table items (
    seq integer primary key autoincrement,
    id text not null unique,
    createdAt integer not null,
    updatedAt integer not null,
    genreId text references genres (id) on delete set null,
    toVisit integer not null,
    eventDate text,
    lat real check (lat between -90 and 90),
    lng real check (lng between -180 and 180),
    pinPrecision text,
    pinOrigin text,
    needsGeocoding integer not null,
    fetchStatus text not null,
    fetchProblem text,
    aiStatus text not null,
    sourceKind text not null,
    edited integer not null,
    localThumbPath text,
    title text not null,
    url text not null,
    shopName text,
    address text,
    findings text,
    origins text not null,
    imageUrls text not null,
    note text not null,
    sharedText text not null,
    description text not null,
    check ((lat is null) = (lng is null) and (lat is null) = (pinPrecision is null))
  ) strict`,
  `create index itemsByAge on items (createdAt)`,
  `create index itemsByGenre on items (genreId, createdAt)`,
  `create index itemsByDate on items (eventDate, genreId) where eventDate is not null`,
  `create index itemsByPin on items (lat, lng, genreId, toVisit, id) where lat is not null`,
  `create index itemsToVisit on items (createdAt) where toVisit = 1`,
  `create index itemsUnpinned on items (createdAt, needsGeocoding, pinOrigin)
    where lat is null and (address is not null or shopName is not null)`,
  `create index itemsToGeocode on items (createdAt) where needsGeocoding = 1`,
  `create index itemsAwaitingAi on items (seq) where aiStatus = 'pending'`,

  `create table itemSearch (
    seq integer primary key references items (seq) on delete cascade,
    folded text not null
  ) strict`,
  `create table linkIdentities (
    identity text not null,
    itemId text not null references items (id) on delete cascade,
    primary key (identity, itemId)
  ) strict, without rowid`,
  `create index linkIdentitiesByItem on linkIdentities (itemId)`,
  `create table images (
    itemId text not null references items (id) on delete cascade,
    url text not null,
    name text not null,
    primary key (itemId, url)
  ) strict`,
  `create index imagesByName on images (name)`,

  `create table tags (
    id text primary key,
    name text not null,
    folded text not null unique,
    uses integer not null default 0
  ) strict`,
  `create table itemTags (
    itemId text not null references items (id) on delete cascade,
    tagId text not null references tags (id) on delete cascade,
    primary key (itemId, tagId)
  ) strict, without rowid`,
  `create index itemTagsByTag on itemTags (tagId)`,
  `create trigger tagUsed after insert on itemTags begin update tags set uses = uses + 1 where id = new.tagId; end`,
  `create trigger tagDropped after delete on itemTags begin update tags set uses = uses - 1 where id = old.tagId; end`,

  `create table plans (id text primary key, name text not null, date text, createdAt integer not null) strict`,
  `create table planStops (
    planId text not null references plans (id) on delete cascade,
    itemId text not null references items (id) on delete cascade,
    position integer not null check (position >= 0),
    visited integer not null,
    primary key (planId, itemId),
    unique (planId, position)
  ) strict`,
  `create index planStopsByItem on planStops (itemId)`,

  `create table shares (id text primary key, receivedAt integer not null) strict`,
  `create table inbox (
    seq integer primary key,
    id text not null unique,
    identity text not null,
    receivedAt integer not null,
    draft text not null
  ) strict`,
  `create index inboxByIdentity on inbox (identity)`,
  `create table fetchJobs (
    itemId text primary key references items (id) on delete cascade,
    wanted text not null,
    host text not null,
    priority integer not null,
    attempts integer not null,
    dueAt integer not null
  ) strict`,
  `create index fetchJobsInOrder on fetchJobs (priority, dueAt, host)`,

  `create table appState (
    id integer primary key check (id = 1),
    firstLaunchAt integer not null,
    welcomeSeen integer not null default 0,
    aiCallsToday integer not null default 0,
    aiCallsDate text,
    noteConsent integer,
    language text not null default 'system',
    appearance text not null default 'system',
    travelMode text not null default 'walking',
    mapApp text,
    lastBackupAt integer
  ) strict`,
  `create table entitlement (
    id integer primary key check (id = 1),
    isPremium integer not null,
    expiresAt integer,
    checkedAt integer not null
  ) strict`,
  `insert into entitlement values (1, 0, null, 0)`,
  `create table localPurchases (planId text not null, purchasedAt integer not null, expiresAt integer not null) strict`,
];
