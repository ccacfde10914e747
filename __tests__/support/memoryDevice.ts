import Database from 'better-sqlite3';

/**
 * A phone's storage in memory: real SQLite, and files in a map. Each `start()` is a new run of the app.
 * A fault strikes one write: a failure refuses it, and a kill also refuses everything after it.
 */
export function memoryDevice({ database = undefined, files = [] } = {}) {
  const sqlite = new Database(database ?? ':memory:');
  let clock = 0;
  const times = new Map();
  const device = {
    files: new Map(files),
    freeBytes: 1e10,
    /** The writes made so far in this run. */
    writes: [],
    fault: null,
    query: (source) => sqlite.prepare(source).all(),
    copy: () => memoryDevice({ database: sqlite.serialize(), files: device.files }),
    dump: () => sqlite.serialize(),
    start,
  };

  function start() {
    if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
    sqlite.pragma('foreign_keys = OFF');
    Object.assign(device, { writes: [], fault: null });
    let isDead = false;

    const reading =
      (read) =>
      async (...args) => {
        if (isDead) throw new Error('Killed');
        try {
          return read(...args);
        } catch (error) {
          // The addon's errors belong to whichever test file loaded it first, and Jest takes them for no error in others.
          throw error.code?.startsWith?.('SQLITE') ? new Error(error.message) : error;
        }
      };
    const writing = (write, tear?) =>
      reading((...args) => {
        if (device.writes.push(args[0]) - 1 !== device.fault?.at) return write(...args);
        tear?.(...args);
        isDead = device.fault.kind === 'kill';
        throw device.fault.error ?? new Error('Injected fault');
      });
    const within = (folder) => [...device.files.keys()].filter((path) => path.startsWith(`${folder}/`));

    return {
      sql: {
        execAsync: writing((source) => void sqlite.exec(source)),
        runAsync: writing((source, params) => sqlite.prepare(source).run(params)),
        getAllAsync: reading((source, params) => sqlite.prepare(source).all(params)),
      },
      files: {
        read: reading((path) => device.files.get(path).slice()),
        write: writing(
          (path, bytes) => {
            device.files.set(path, new Uint8Array(bytes));
            times.set(path, ++clock);
          },
          (path, bytes) => device.files.set(path, bytes.slice(0, bytes.length / 2)),
        ),
        // A folder goes one file at a time, so a fault can leave any part of it.
        remove: writing(
          (path) => [path, ...within(path)].forEach((each) => device.files.delete(each)),
          (path) => within(path).forEach((each, index) => index % 2 && device.files.delete(each)),
        ),
        exists: reading((path) => device.files.has(path)),
        size: reading((path) => device.files.get(path)?.length ?? 0),
        writtenAt: reading((path) => times.get(path) ?? 0),
        list: reading((folder) => [
          ...new Set(within(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
        ]),
        freeBytes: reading(() => device.freeBytes),
      },
    };
  }

  return device;
}
