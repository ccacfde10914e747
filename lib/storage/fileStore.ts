/** An address that an image or PDF view can load until it is released. */
export interface FileLink {
  uri: string;
  release(): void;
}

/** The app's private files. Paths are relative, because iOS moves the app's folder on update. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Makes missing folders. A kill can leave the file half written, so never write over one that matters. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or a whole folder. One that is already gone is no error. */
  remove(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** In bytes, and 0 if there is no such file. */
  size(path: string): Promise<number>;
  /** When the file was last written, in milliseconds since 1970. */
  writtenAt(path: string): Promise<number>;
  /** The names in a folder, or none if it does not exist. */
  list(folder: string): Promise<string[]>;
  /** Fails if there is no such file. */
  link(path: string): Promise<FileLink>;
  /** Null when the system will not say. */
  freeBytes(): Promise<number | null>;
}
