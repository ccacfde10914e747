import { resetAppState } from './appState';
import { formatDisk } from './disk';
import { newPhone, phone } from './phone';
import { closeDatabases } from './sqlite';

export { moveApp } from './appState';
export { filesIn, FOLDERS, leaveInCache, readFrom } from './disk';
export { smallSample } from './images';
export { isIos, phone } from './phone';

/** A phone with nothing stored and nothing granted. Each test file starts with one. */
export function resetPhone(): void {
  closeDatabases();
  formatDisk();
  resetAppState();
  Object.assign(phone, newPhone());
}
