import { Mutex } from 'async-mutex';
import { createDatabase, type Database } from '../database/Database';
import type { Services } from '../services/Services';

/** The services and the state that every command shares. A process has one. */
export interface AppContext extends Services {
  database: Database;
  /** Held while reminders and the widget snapshot are derived from the database. */
  deviceSyncMutex: Mutex;
  /** Held while the files of a restore are unpacked, installed or cleaned up. */
  restoreMutex: Mutex;
  /** Called after every committed write. */
  changeListeners: Set<() => void>;
}

export function createAppContext<ProvidedServices extends Services>(
  services: ProvidedServices,
): ProvidedServices & AppContext {
  return {
    ...services,
    database: createDatabase(services.databaseDriver),
    deviceSyncMutex: new Mutex(),
    restoreMutex: new Mutex(),
    changeListeners: new Set(),
  };
}
