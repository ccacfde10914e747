import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claim';
import { deviceFiles } from './deviceFiles';
import type { FileStore } from './fileStore';
import type { SqlConnection } from './sql';

export interface Storage {
  sql: SqlConnection;
  files: FileStore;
}

export async function openDeviceStorage(onWait: () => void): Promise<Storage> {
  await claimStorage(onWait);
  return { sql: await openDatabaseAsync('flatleaf.db'), files: deviceFiles };
}
