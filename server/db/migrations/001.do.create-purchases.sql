-- One row for each purchase that a store vouched for. Times are UTC. Receipts are not kept.
CREATE TABLE purchases (
  store ENUM('apple', 'google') NOT NULL,
  purchase_id VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_test BOOLEAN NOT NULL,
  purchased_at DATETIME(3) NOT NULL,
  first_verified_at DATETIME(3) NOT NULL,
  revoked_at DATETIME(3) NULL,
  PRIMARY KEY (store, purchase_id)
) ENGINE = InnoDB;
