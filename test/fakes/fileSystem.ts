export const disk = new Set<string>();

/** Like the real one, it refuses to overwrite, to copy into no folder, and to delete what is not there. */
class Item {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get exists() {
    return disk.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Already exists');
    disk.add(this.uri);
  }
  write() {
    if (!this.exists) throw new Error('No such file');
  }
  copy(target) {
    if (!this.exists || !disk.has(target.uri.replace(/\/[^/]*$/, ''))) {
      throw new Error('No such file');
    }
    target.create();
  }
  list() {
    if (!this.exists) throw new Error('No such folder');
    const inside = [...disk].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => ({ name: uri.split('/').at(-1) }));
  }
  delete() {
    if (!this.exists) throw new Error('No such file');
    for (const uri of disk) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}

/** Stands in for expo-file-system. */
export const fileSystem = {
  File: Item,
  Directory: Item,
  Paths: { document: 'documents', cache: 'cache' },
};
