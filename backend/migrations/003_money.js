import { CODE_TYPE, createTable, ID_TYPE } from '../src/database/schemaDefinition.js';

export async function up(database) {
  await createTable(
    database,
    'feePayments',
    `id ${ID_TYPE} PRIMARY KEY,
     jobId ${ID_TYPE} NOT NULL,
     jobVersion INT NOT NULL,
     driverId ${ID_TYPE} NOT NULL,
     assignmentId ${ID_TYPE} NULL UNIQUE,
     amount INT NOT NULL,
     currency CHAR(3) NOT NULL,
     providerIntentId VARCHAR(255) COLLATE utf8mb4_bin NULL UNIQUE,
     state VARCHAR(16) NOT NULL,
     takeErrorCode VARCHAR(32) NULL,
     adjustedAt DATETIME(3) NULL,
     nextAttemptAt DATETIME(3) NULL,
     attemptCount INT NOT NULL DEFAULT 0,
     createdAt DATETIME(3) NOT NULL,
     INDEX fee_payments_by_job (jobId, driverId),
     INDEX fee_payments_by_adjustment (driverId, adjustedAt, id),
     INDEX fee_payments_by_next_attempt (nextAttemptAt),
     FOREIGN KEY (jobId) REFERENCES jobs (id),
     FOREIGN KEY (driverId) REFERENCES users (id),
     FOREIGN KEY (assignmentId) REFERENCES assignments (id)`,
  );
  await createTable(
    database,
    'payoutAccounts',
    `userId ${ID_TYPE} PRIMARY KEY,
     holderName VARCHAR(100) NOT NULL,
     iban VARCHAR(64) NOT NULL,
     ibanCiphertext VARCHAR(128) CHARACTER SET ascii NOT NULL,
     ibanFingerprint CHAR(64) CHARACTER SET ascii NOT NULL,
     verified BOOLEAN NOT NULL,
     updatedAt DATETIME(3) NOT NULL,
     FOREIGN KEY (userId) REFERENCES users (id)`,
  );
  await createTable(
    database,
    'payoutBatches',
    `id ${ID_TYPE} PRIMARY KEY,
     createdAt DATETIME(3) NOT NULL,
     paidAt DATETIME(3) NULL`,
  );
  // A copy of each account as it was exported, so that a batch is written identically after an IBAN has changed.
  await createTable(
    database,
    'payoutRecipients',
    `batchId ${ID_TYPE} NOT NULL,
     driverId ${ID_TYPE} NOT NULL,
     holderName VARCHAR(100) NOT NULL,
     ibanCiphertext VARCHAR(128) CHARACTER SET ascii NOT NULL,
     ibanFingerprint CHAR(64) CHARACTER SET ascii NOT NULL,
     PRIMARY KEY (batchId, driverId),
     FOREIGN KEY (batchId) REFERENCES payoutBatches (id),
     FOREIGN KEY (driverId) REFERENCES users (id)`,
  );
  // One row per completed card job. The poster pays the operator (receivedAt), who then pays the driver (paidAt).
  await createTable(
    database,
    'payouts',
    `jobId ${ID_TYPE} PRIMARY KEY,
     posterId ${ID_TYPE} NOT NULL,
     driverId ${ID_TYPE} NOT NULL,
     amount INT NOT NULL,
     currency ${CODE_TYPE} NOT NULL,
     completedAt DATETIME(3) NOT NULL,
     receivedAt DATETIME(3) NULL,
     batchId ${ID_TYPE} NULL,
     paidAt DATETIME(3) NULL,
     INDEX payouts_by_receipt (receivedAt, posterId),
     INDEX payouts_by_driver (driverId, paidAt, currency, amount),
     FOREIGN KEY (jobId) REFERENCES jobs (id),
     FOREIGN KEY (batchId) REFERENCES payoutBatches (id)`,
  );
}
