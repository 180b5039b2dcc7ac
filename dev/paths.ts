import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const CARD_FIXTURE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/api/test/fixtures/cards');

export const CLIENT_DIRECTORIES = {
  webAppDirectory: join(MOBILE_DIRECTORY, 'dist'),
  consoleDirectory: join(ROOT_DIRECTORY, 'apps/console/dist'),
};
