import { isPathInside } from '../dev/isPathInside';
import path from 'node:path/posix';
import type { FileSystemService } from '../src/services/fileSystem';

/** An in-memory document directory that rejects whatever either phone platform rejects. */
export class FakeFileSystem implements FileSystemService {
  /** The absolute path of the document directory, which an iOS update changes. */
  rootPath = '/documents';
  /** An append beyond this total is cut short and rejects. */
  capacityBytes = 8_000_000_000;
  /** Replaces the true free space in `getFreeBytes`. */
  reportedFreeBytes: number | null = null;
  /** Runs before every operation, which rejects when this throws and waits while this waits. */
  beforeOperation: (name: keyof FileSystemService) => void | Promise<void> = () => {};

  readonly files = new Map<string, Uint8Array>();
  readonly directories = new Set<string>();

  listAllFiles(): string[] {
    return [...this.files.keys()].sort();
  }

  /** Creates a file and its directories, bypassing `beforeOperation`. */
  writeFile(filePath: string, bytes: Uint8Array): void {
    this.addDirectory(path.dirname(filePath));
    this.files.set(filePath, bytes);
  }

  async createDirectory(directory: string) {
    await this.beforeOperation('createDirectory');
    this.addDirectory(directory);
  }

  async listDirectory(directory: string) {
    await this.beforeOperation('listDirectory');
    return [...this.directories, ...this.files.keys()]
      .filter(childPath => path.dirname(childPath) === directory)
      .map(childPath => path.basename(childPath));
  }

  async getFileSize(filePath: string) {
    await this.beforeOperation('getFileSize');
    return this.files.get(filePath)?.length ?? null;
  }

  async readBytes(filePath: string, offset: number, length: number) {
    await this.beforeOperation('readBytes');
    const file = this.files.get(filePath);
    if (!file || length <= 0 || offset + length > file.length) {
      throw new Error(`Invalid read: path=${filePath}, offset=${offset}, length=${length}`);
    }
    return new Uint8Array(file.subarray(offset, offset + length));
  }

  async appendBytes(filePath: string, bytes: Uint8Array) {
    await this.beforeOperation('appendBytes');
    this.assertParentExists(filePath);
    const writtenBytes = bytes.subarray(0, this.getAvailableBytes());
    const existingBytes = this.files.get(filePath) ?? new Uint8Array();
    this.files.set(filePath, Buffer.concat([existingBytes, writtenBytes]));
    if (writtenBytes.length < bytes.length) {
      // iOS labels every write error ENOENT.
      throw new Error(`ENOENT: path=${filePath}`);
    }
  }

  async movePath(sourcePath: string, destinationPath: string) {
    await this.beforeOperation('movePath');
    this.assertParentExists(destinationPath);
    if (!this.hasPath(sourcePath) || this.hasPath(destinationPath)) {
      throw new Error(`Invalid move: sourcePath=${sourcePath}, destinationPath=${destinationPath}`);
    }
    const getMovedPath = (oldPath: string) => destinationPath + oldPath.slice(sourcePath.length);
    [...this.directories]
      .filter(directory => isPathInside(directory, sourcePath))
      .forEach(directory => this.directories.add(getMovedPath(directory)));
    [...this.files]
      .filter(([filePath]) => isPathInside(filePath, sourcePath))
      .forEach(([filePath, bytes]) => this.files.set(getMovedPath(filePath), bytes));
    this.removePath(sourcePath);
  }

  async deletePath(deletedPath: string) {
    await this.beforeOperation('deletePath');
    this.removePath(deletedPath);
  }

  async getFreeBytes() {
    await this.beforeOperation('getFreeBytes');
    return this.reportedFreeBytes ?? this.getAvailableBytes();
  }

  async getFileUri(filePath: string) {
    await this.beforeOperation('getFileUri');
    return `file://${this.rootPath}/${filePath}`;
  }

  private getAvailableBytes(): number {
    const usedBytes = [...this.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  private hasPath(candidatePath: string): boolean {
    return this.files.has(candidatePath) || this.directories.has(candidatePath);
  }

  private addDirectory(directory: string): void {
    for (let current = directory; current !== '.'; current = path.dirname(current)) {
      this.directories.add(current);
    }
  }

  private removePath(removedPath: string): void {
    for (const candidatePath of [...this.directories, ...this.files.keys()]) {
      if (isPathInside(candidatePath, removedPath)) {
        this.directories.delete(candidatePath);
        this.files.delete(candidatePath);
      }
    }
  }

  private assertParentExists(childPath: string): void {
    const parentPath = path.dirname(childPath);
    if (parentPath !== '.' && !this.directories.has(parentPath)) {
      throw new Error(`ENOENT: directory=${parentPath}`);
    }
  }
}
