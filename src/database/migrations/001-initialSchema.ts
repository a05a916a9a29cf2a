// A released migration never changes, so this file states its values instead of importing them.
const METHODS = `('water', 'soil', 'sphagnum', 'perlite', 'leca', 'air_layering')`;
const STAGES = `('cutting', 'rooting', 'potting', 'established')`;
const DATE_PATTERN = `'[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'`;

export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE propagations (
    id TEXT NOT NULL PRIMARY KEY,
    jarNumber INTEGER NOT NULL UNIQUE CHECK (jarNumber >= 1),
    nickname TEXT NOT NULL CHECK (length(nickname) BETWEEN 1 AND 60),
    species TEXT NOT NULL CHECK (length(species) BETWEEN 1 AND 120),
    speciesKey INTEGER,
    method TEXT NOT NULL CHECK (method IN ${METHODS}),
    stage TEXT NOT NULL CHECK (stage IN ${STAGES}),
    outcome TEXT NOT NULL CHECK (outcome IN ('active', 'succeeded', 'failed')),
    parentPlantId TEXT REFERENCES plants (id) ON DELETE SET NULL,
    startDate TEXT NOT NULL CHECK (startDate GLOB ${DATE_PATTERN}),
    rootDate TEXT CHECK (rootDate >= startDate),
    pottedDate TEXT CHECK (pottedDate >= rootDate),
    establishedDate TEXT CHECK (establishedDate >= pottedDate),
    failedDate TEXT CHECK (failedDate >= coalesce(pottedDate, rootDate, startDate)),
    failureReason TEXT CHECK (failureReason IN ('rot', 'dried_out', 'pests', 'no_growth', 'other')),
    transferredDate TEXT CHECK (
      transferredDate >= coalesce(failedDate, establishedDate, pottedDate, rootDate, startDate)
    ),
    transferNote TEXT CHECK (length(transferNote) BETWEEN 1 AND 200),
    waterIntervalDays INTEGER CHECK (waterIntervalDays BETWEEN 1 AND 30),
    lastWaterChange TEXT CHECK (lastWaterChange >= startDate),
    nextWaterDue TEXT,
    location TEXT CHECK (length(location) BETWEEN 1 AND 60),
    notes TEXT CHECK (length(notes) BETWEEN 1 AND 2000),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    listRank INTEGER NOT NULL CHECK (listRank IN (0, 1, 2)),
    finishedDate TEXT,
    normalizedSpecies TEXT NOT NULL,
    searchText TEXT NOT NULL,
    CHECK ((rootDate IS NOT NULL) = (stage <> 'cutting')),
    CHECK ((pottedDate IS NOT NULL) = (stage IN ('potting', 'established'))),
    CHECK ((establishedDate IS NOT NULL) = (stage = 'established')),
    CHECK ((outcome = 'succeeded') = (stage = 'established')),
    CHECK ((outcome = 'failed') = (failedDate IS NOT NULL)),
    CHECK (failureReason IS NULL OR outcome = 'failed'),
    CHECK (transferNote IS NULL OR transferredDate IS NOT NULL),
    CHECK ((waterIntervalDays IS NOT NULL) = (method = 'water')),
    CHECK ((nextWaterDue IS NOT NULL) = (
      method = 'water' AND stage IN ('cutting', 'rooting') AND finishedDate IS NULL
    ))
  )`,
  `CREATE INDEX propagationsInListOrder
    ON propagations (listRank, nextWaterDue, finishedDate DESC, jarNumber DESC, stage, method)`,
  `CREATE INDEX propagationsByDueDate ON propagations (nextWaterDue, jarNumber DESC)`,
  `CREATE INDEX propagationsByParentPlant ON propagations (parentPlantId)`,
  `CREATE INDEX propagationsBySpecies ON propagations (species, speciesKey)`,
  `CREATE INDEX propagationsBySpeciesGroup ON propagations (speciesKey, normalizedSpecies)`,
  `CREATE INDEX propagationsByLocation ON propagations (location)`,

  `CREATE TABLE plants (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    species TEXT CHECK (length(species) BETWEEN 1 AND 120),
    speciesKey INTEGER,
    photoId TEXT UNIQUE REFERENCES photos (id) ON DELETE SET NULL,
    originPropagationId TEXT UNIQUE REFERENCES propagations (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  )`,

  `CREATE TABLE photos (
    id TEXT NOT NULL PRIMARY KEY,
    propagationId TEXT REFERENCES propagations (id) ON DELETE CASCADE,
    plantId TEXT REFERENCES plants (id) ON DELETE CASCADE,
    localUri TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width >= 1),
    height INTEGER NOT NULL CHECK (height >= 1),
    takenAt TEXT NOT NULL,
    takenDate TEXT NOT NULL CHECK (takenDate GLOB ${DATE_PATTERN}),
    caption TEXT CHECK (length(caption) BETWEEN 1 AND 200),
    CHECK ((propagationId IS NULL) <> (plantId IS NULL))
  )`,
  `CREATE INDEX photosByPropagation ON photos (propagationId, takenDate, takenAt)`,
  `CREATE INDEX photosByPlant ON photos (plantId)`,

  `CREATE TABLE stageEvents (
    id TEXT NOT NULL PRIMARY KEY,
    propagationId TEXT NOT NULL REFERENCES propagations (id) ON DELETE CASCADE,
    fromStage TEXT NOT NULL CHECK (fromStage IN ${STAGES}),
    toStage TEXT NOT NULL CHECK (toStage IN ${STAGES}),
    at TEXT NOT NULL,
    UNIQUE (propagationId, toStage)
  )`,

  `CREATE TABLE waterLogs (
    id TEXT NOT NULL PRIMARY KEY,
    propagationId TEXT NOT NULL REFERENCES propagations (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date GLOB ${DATE_PATTERN}),
    at TEXT NOT NULL,
    UNIQUE (propagationId, date)
  )`,

  `CREATE TABLE methodChanges (
    id TEXT NOT NULL PRIMARY KEY,
    propagationId TEXT NOT NULL REFERENCES propagations (id) ON DELETE CASCADE,
    fromMethod TEXT NOT NULL CHECK (fromMethod IN ${METHODS}),
    toMethod TEXT NOT NULL CHECK (toMethod IN ${METHODS}),
    date TEXT NOT NULL CHECK (date GLOB ${DATE_PATTERN}),
    at TEXT NOT NULL,
    CHECK (fromMethod <> toMethod)
  )`,
  `CREATE INDEX methodChangesByPropagation ON methodChanges (propagationId, date, at)`,

  `CREATE TABLE datedNotes (
    id TEXT NOT NULL PRIMARY KEY,
    propagationId TEXT NOT NULL REFERENCES propagations (id) ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
    date TEXT NOT NULL CHECK (date GLOB ${DATE_PATTERN}),
    at TEXT NOT NULL,
    searchText TEXT NOT NULL
  )`,
  `CREATE INDEX datedNotesByPropagation ON datedNotes (propagationId, date)`,

  `CREATE TABLE restorePoints (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('restore', 'undo', 'unreadable')),
    createdAt TEXT NOT NULL,
    propagationCount INTEGER NOT NULL,
    plantCount INTEGER NOT NULL,
    photoCount INTEGER NOT NULL
  )`,

  `CREATE TABLE restorePointPhotos (
    localUri TEXT NOT NULL,
    restorePointId TEXT NOT NULL REFERENCES restorePoints (id) ON DELETE CASCADE,
    PRIMARY KEY (localUri, restorePointId)
  ) WITHOUT ROWID`,

  `CREATE TABLE jarNumberSequence (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastJarNumber INTEGER NOT NULL CHECK (lastJarNumber >= 0)
  )`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderHour INTEGER NOT NULL CHECK (reminderHour BETWEEN 0 AND 23),
    reminderMinute INTEGER NOT NULL CHECK (reminderMinute BETWEEN 0 AND 59),
    diagnosticsOn INTEGER NOT NULL CHECK (diagnosticsOn IN (0, 1)),
    appearance TEXT NOT NULL CHECK (appearance IN ('dark', 'light', 'system')),
    lastBackupAt TEXT
  )`,

  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isPremium INTEGER NOT NULL CHECK (isPremium IN (0, 1)),
    productId TEXT,
    expiresAt TEXT,
    checkedAt TEXT NOT NULL
  )`,
];
