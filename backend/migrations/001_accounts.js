import { createTable, ID_TYPE } from '../src/database/schemaDefinition.js';

export async function up(database) {
  await createTable(
    database,
    'users',
    `id ${ID_TYPE} PRIMARY KEY,
     email VARCHAR(254) COLLATE utf8mb4_bin NULL UNIQUE,
     passwordHash VARCHAR(255) NULL,
     role VARCHAR(16) NOT NULL,
     displayName VARCHAR(100) NULL,
     phone VARCHAR(20) NULL,
     companyName VARCHAR(100) NULL,
     language VARCHAR(8) NOT NULL,
     whatsappOptIn BOOLEAN NOT NULL DEFAULT FALSE,
     stripeCustomerId VARCHAR(255) NULL,
     pushToken VARCHAR(512) NULL,
     inviteCode VARCHAR(16) COLLATE utf8mb4_bin NULL UNIQUE,
     deletionRequestedAt DATETIME(3) NULL,
     anonymizedAt DATETIME(3) NULL,
     deletionCompletedAt DATETIME(3) NULL,
     createdAt DATETIME(3) NOT NULL,
     INDEX users_by_deletion (deletionCompletedAt, deletionRequestedAt)`,
  );
  await createTable(
    database,
    'sessions',
    `tokenHash CHAR(64) CHARACTER SET ascii PRIMARY KEY,
     userId ${ID_TYPE} NOT NULL,
     lastUsedAt DATETIME(3) NOT NULL,
     INDEX sessions_by_last_use (lastUsedAt),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  );
  await createTable(
    database,
    'vehicles',
    `id ${ID_TYPE} NOT NULL,
     ownerId ${ID_TYPE} PRIMARY KEY,
     plate VARCHAR(20) NOT NULL,
     model VARCHAR(100) NOT NULL,
     vehicleClass VARCHAR(16) NOT NULL,
     seats TINYINT UNSIGNED NOT NULL,
     FOREIGN KEY (ownerId) REFERENCES users (id)`,
  );
  await createTable(database, 'userLocks', `userId ${ID_TYPE} PRIMARY KEY`);
  await createTable(
    database,
    'passwordResets',
    `tokenHash CHAR(64) CHARACTER SET ascii PRIMARY KEY,
     userId ${ID_TYPE} NOT NULL,
     expiresAt DATETIME(3) NOT NULL,
     INDEX password_resets_by_expiry (expiresAt),
     FOREIGN KEY (userId) REFERENCES users (id)`,
  );
  await createTable(
    database,
    'alertAreas',
    `driverId ${ID_TYPE} PRIMARY KEY,
     name VARCHAR(100) NULL,
     lat DOUBLE NOT NULL,
     lng DOUBLE NOT NULL,
     radiusKm DOUBLE NOT NULL,
     INDEX alert_areas_by_position (lat, lng, radiusKm),
     FOREIGN KEY (driverId) REFERENCES users (id)`,
  );
  await createTable(
    database,
    'fleetMemberships',
    `agencyId ${ID_TYPE} NOT NULL,
     driverId ${ID_TYPE} NOT NULL,
     PRIMARY KEY (agencyId, driverId),
     FOREIGN KEY (agencyId) REFERENCES users (id),
     FOREIGN KEY (driverId) REFERENCES users (id)`,
  );
}
