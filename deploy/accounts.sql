-- Run once as a MySQL administrator. It prints the two passwords.
CREATE DATABASE deckle CHARACTER SET utf8mb4;

CREATE USER
  deckle_owner@'%' IDENTIFIED BY RANDOM PASSWORD,
  deckle_app@'%' IDENTIFIED BY RANDOM PASSWORD
  REQUIRE SSL;

-- Only the migrate and restore commands use the owner. They grant deckle_app its privileges, table by table.
GRANT ALL PRIVILEGES ON deckle.* TO deckle_owner@'%' WITH GRANT OPTION;
