import { createPool } from 'mysql2/promise';

// A refund's date only ever moves forward, so replaying an older receipt cannot clear it.
const UPSERT = `
  INSERT INTO purchases (store, purchase_id, is_test, purchased_at, first_verified_at, revoked_at)
  VALUES (:store, :purchaseId, :isTest, :purchasedAt, UTC_TIMESTAMP(3), :revokedAt)
  ON DUPLICATE KEY UPDATE
    revoked_at = IF(revoked_at IS NULL OR revoked_at < :revokedAt, :revokedAt, revoked_at)`;

const SELECT_REFUND = `
  SELECT revoked_at AS revokedAt FROM purchases WHERE store = :store AND purchase_id = :purchaseId`;

// Behind a stalled database, further requests fail at once instead of filling memory.
const MAX_WAITING_QUERIES = 1000;

/** The record of every purchase seen. */
export function openLedger(databaseUrl) {
  const pool = createPool({
    uri: databaseUrl,
    timezone: 'Z',
    namedPlaceholders: true,
    queueLimit: MAX_WAITING_QUERIES,
  });

  return {
    /** Resolves to `{ revokedAt }`: the latest refund ever seen for this purchase, or null. */
    async record(purchase) {
      await pool.execute(UPSERT, purchase);
      const [rows] = await pool.execute(SELECT_REFUND, purchase);
      return rows[0];
    },
    close: () => pool.end(),
  };
}
