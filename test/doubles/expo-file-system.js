import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { phone, uriAt } from './phone';

export const FileMode = { ReadOnly: 'r' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.path = fileURLToPath(this.uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    phone.beforeWrite({ kind: 'delete' });
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get lastModified() {
    return this.exists ? fs.statSync(this.path).mtimeMs : null;
  }

  bytes = async () => new Uint8Array(fs.readFileSync(this.path));

  digest = async (algorithm) =>
    createHash(algorithm).update(fs.readFileSync(this.path)).digest('hex');

  /** Not atomic, as on a phone: a write that fails leaves half a file. */
  async write(bytes) {
    fs.writeFileSync(this.path, bytes.subarray(0, bytes.length >> 1));
    phone.beforeWrite({ kind: 'file' });
    fs.writeFileSync(this.path, bytes);
  }

  async copy(destination) {
    if (destination.exists) throw new Error('Destination already exists');
    await destination.write(fs.readFileSync(this.path));
  }

  open() {
    const descriptor = fs.openSync(this.path);
    return {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(uriAt('Documents'));
  },
  get cache() {
    return new Directory(uriAt('Caches'));
  },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
