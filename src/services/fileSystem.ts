/** Every path is relative to the app's document directory and uses `/` as its separator. */
export interface FileSystemService {
  /** Creates `path` and its parents, and excludes it from cloud backup. It may exist already. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to the names inside `path`, or to an empty list when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to the size in bytes, or to null when `path` does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** The range must be non-empty and lie inside the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file when it is missing. Its directory must exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Renames a file or directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. It may be missing. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Resolves to a URI for `<Video>` or `<Image>`. It is valid until the app restarts. */
  getFileUri(path: string): Promise<string>;
}
