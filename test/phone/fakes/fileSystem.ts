// As much of expo-file-system as the app uses, with the errors that its native code throws.
import { openDialog } from './system';

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  isFull: false,
};

export function resetDisk() {
  disk.files.clear();
  disk.folders.clear();
  disk.isFull = false;
}

export const Paths = { document: 'documents', cache: 'cache' };

const displayNamesByUri = new Map<string, string>();
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').pop();
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const uri = await openDialog('folderPicker');
    if (!uri)
      throw Object.assign(new Error('The picker was cancelled.'), { code: 'ERR_PICKER_CANCELLED' });
    disk.folders.add(uri);
    return new Directory(uri);
  }

  createFile(name) {
    const isCloudFolder = this.uri.startsWith('content://drive/');
    const file = new File(this, isCloudFolder ? `doc=${disk.files.size}` : name);
    file.create();
    displayNamesByUri.set(file.uri, name);
    return file;
  }

  info() {
    return { files: this.list().map(({ uri }) => displayNamesByUri.get(uri)) };
  }

  get exists() {
    return disk.folders.has(this.uri) || Object.values(Paths).includes(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists.');
    disk.folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error('There is no such folder.');
    return [...disk.files.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    disk.folders.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) disk.folders.add(parentOf(this.uri));
    if (!new Directory(parentOf(this.uri)).exists || (this.exists && !overwrite))
      throw new Error('The file cannot be created.');
    disk.files.set(this.uri, new Uint8Array());
  }

  /** A write is not atomic, so a full disk leaves a truncated file. */
  write(bytes) {
    disk.files.set(this.uri, disk.isFull ? bytes.slice(0, 1) : bytes);
    if (disk.isFull) throw new Error('ENOSPC (No space left on device)');
  }

  async bytes() {
    if (!this.exists) throw new Error('There is no such file.');
    return disk.files.get(this.uri);
  }

  async move(destination, { overwrite = false } = {}) {
    destination.create({ overwrite });
    disk.files.set(destination.uri, await this.bytes());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('There is no such file.');
  }
}
