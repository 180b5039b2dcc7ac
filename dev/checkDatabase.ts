import { checkDatabaseServer, exitOnSetupError } from './database';

await checkDatabaseServer().catch(exitOnSetupError);
