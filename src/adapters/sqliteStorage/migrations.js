/** Append only: a released migration has already run on users' databases. */
export const MIGRATIONS = [
  {
    version: 1,
    sql: `
      CREATE TABLE projects (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL,
        status TEXT NOT NULL,
        startedAt TEXT,
        finishedAt TEXT,
        coverPhotoId TEXT,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL,
        form TEXT NOT NULL,
        materialId TEXT NOT NULL,
        structureId TEXT NOT NULL,
        diameterMm INTEGER NOT NULL,
        stakes INTEGER NOT NULL,
        rounds INTEGER NOT NULL,
        flareMm INTEGER NOT NULL,
        ovalAspectRatio REAL NOT NULL,
        squareAspectRatio REAL NOT NULL,
        stakeSizeId TEXT,
        weaverSizeId TEXT,
        isWovenInSets INTEGER NOT NULL,
        borderId TEXT NOT NULL,
        handleId TEXT NOT NULL,
        upsettRoundCount INTEGER NOT NULL,
        topWaleRoundCount INTEGER NOT NULL,
        spacingMm REAL NOT NULL,
        rimSpacingMm REAL NOT NULL,
        stakeRods INTEGER NOT NULL,
        weaverRods INTEGER NOT NULL,
        totalRods INTEGER NOT NULL,
        heightMm REAL NOT NULL,
        warnings TEXT NOT NULL,
        cuttingList TEXT NOT NULL,
        soak TEXT,
        weavingProgress TEXT,
        actuals TEXT,
        searchText TEXT NOT NULL,
        notes TEXT NOT NULL
      );
      -- Covers the search condition, so that a search reads only the rows that match.
      CREATE INDEX projectsByUpdate ON projects (updatedAt, id, searchText);
      CREATE INDEX projectsByStatus ON projects (status, updatedAt);
      CREATE INDEX measuredProjects ON projects (materialId, structureId, finishedAt)
        WHERE status = 'finished' AND actuals IS NOT NULL;

      CREATE TABLE photos (
        id TEXT PRIMARY KEY NOT NULL,
        projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
        fileUri TEXT NOT NULL,
        caption TEXT NOT NULL,
        takenAt TEXT NOT NULL,
        widthPx INTEGER NOT NULL,
        heightPx INTEGER NOT NULL,
        searchText TEXT NOT NULL
      );
      CREATE INDEX photosByProject ON photos (projectId);
      CREATE INDEX captionedPhotos ON photos (projectId, searchText) WHERE searchText != '';

      CREATE TABLE favourites (termId TEXT PRIMARY KEY NOT NULL, createdAt TEXT NOT NULL);
      CREATE TABLE pendingFileDeletions (fileUri TEXT PRIMARY KEY NOT NULL);
      CREATE TABLE singletons (name TEXT PRIMARY KEY NOT NULL, value TEXT);
    `,
  },
];
