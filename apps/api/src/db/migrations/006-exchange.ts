import { createTable, UUID } from './ddl';

export const EXCHANGE_STATEMENTS = [
  createTable(
    'export_jobs',
    `id ${UUID} PRIMARY KEY,
     user_id ${UUID} NOT NULL,
     state ENUM('queued', 'done', 'failed') NOT NULL,
     content_encrypted MEDIUMBLOB NOT NULL,
     expires_at DATETIME(3) NOT NULL,
     INDEX (expires_at),
     FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
  ),
  createTable(
    'carddav_accounts',
    `id ${UUID} PRIMARY KEY,
     content_encrypted BLOB NOT NULL,
     FOREIGN KEY (id) REFERENCES users (id) ON DELETE CASCADE`,
  ),
  createTable(
    'share_links',
    `id ${UUID} PRIMARY KEY,
     card_id ${UUID} NOT NULL,
     user_id ${UUID} NOT NULL,
     token_hash BINARY(32) NOT NULL UNIQUE,
     token_encrypted BLOB NOT NULL,
     created_at DATETIME(3) NOT NULL,
     expires_at DATETIME(3) NOT NULL,
     INDEX (expires_at),
     FOREIGN KEY (card_id) REFERENCES cards (id) ON DELETE CASCADE,
     FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
  ),
];
