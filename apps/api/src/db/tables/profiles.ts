export type ProfileTables = object;
