import { BLIND_INDEX, createTable, UUID } from './ddl';

export const STAFF_STATEMENTS = [
  createTable(
    'staff',
    `id ${UUID} PRIMARY KEY,
     email_encrypted BLOB NOT NULL,
     email_index ${BLIND_INDEX} NOT NULL UNIQUE,
     password_hash VARCHAR(255) NOT NULL,
     totp_secret_encrypted BLOB NOT NULL,
     last_totp_counter BIGINT NOT NULL DEFAULT 0,
     role ENUM('operator', 'supervisor') NOT NULL,
     languages SET('en', 'ja', 'zh', 'other') NOT NULL,
     disabled_at DATETIME(3),
     last_sign_in_at DATETIME(3),
     created_at DATETIME(3) NOT NULL`,
  ),
  createTable(
    'staff_sessions',
    `token_hash BINARY(32) PRIMARY KEY,
     staff_id ${UUID} NOT NULL,
     last_request_at DATETIME(3) NOT NULL,
     expires_at DATETIME(3) NOT NULL,
     FOREIGN KEY (staff_id) REFERENCES staff (id) ON DELETE CASCADE`,
  ),
];
