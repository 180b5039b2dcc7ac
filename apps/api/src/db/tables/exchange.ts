export type ExchangeTables = object;
