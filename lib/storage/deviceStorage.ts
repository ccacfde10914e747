import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claim';
import { deviceFiles } from './deviceFiles';
import type { FileStore } from './fileStore';
import type { SqlConnection } from './sql';

export interface Storage {
  sql: SqlConnection;
  files: FileStore;
}

// On Android a second open shares the first one's native connection, and collecting either object closes it.
let sql: SqlConnection | undefined;

export async function openDeviceStorage(onWait: () => void): Promise<Storage> {
  await claimStorage(onWait);
  sql ??= await openDatabaseAsync('flatleaf.db');
  return { sql, files: deviceFiles };
}
