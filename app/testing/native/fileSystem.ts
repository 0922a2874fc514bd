import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone, phoneFolder } from '../phone';

const uriOf = (path: string) => pathToFileURL(path).href;

class Entry {
  path: string;

  constructor(public uri: string) {
    this.path = fileURLToPath(uri);
  }

  validatePath() {}

  get exists() {
    return fs.existsSync(this.path);
  }

  /** Throws when it is missing, as both platforms do. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map(entry => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name)),
    }));
  }
}

class FileSystemFile extends Entry {
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) {
      fs.mkdirSync(dirname(this.path), { recursive: true });
    }
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  /** One offset serves reading and writing. */
  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    const handle = {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        if (bytes.length > phone.freeBytes) {
          throw new Error('write failed: ENOSPC (No space left on device)');
        }
        phone.freeBytes -= bytes.length;
        handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
      },
      close() {
        phone.open.delete(handle.close);
        fs.closeSync(descriptor);
      },
    };
    phone.open.add(handle.close);
    return handle;
  }
}

export default {
  FileSystemDirectory,
  FileSystemFile,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  get cacheDirectory() {
    return `${uriOf(phoneFolder('cache'))}/`;
  },
  get documentDirectory() {
    return `${uriOf(phoneFolder('documents'))}/`;
  },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
