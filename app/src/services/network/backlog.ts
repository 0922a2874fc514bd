import { StorageFullError } from '@iptv-player/sources';
import { Directory, File, type FileHandle, Paths } from 'expo-file-system';

const KB = 1024;
const MEMORY_BYTES = 1024 * KB;
const READ_BYTES = 64 * KB;
// What a download leaves free, so that progress and lists can still be saved.
const RESERVE_BYTES = 32 * KB * KB;

export const downloadFolder = (): Directory => new Directory(Paths.cache, 'downloads');

let filesMade = 0;

/** Bytes that have arrived and are not read yet: the first megabyte in memory, the rest on disk. */
export class Backlog {
  private chunks: Uint8Array[] = [];
  private bytesInMemory = 0;
  private disk: { file: File; handle: FileHandle } | null = null;
  private writeAt = 0;
  private readAt = 0;
  private nextSpaceCheckAt = 0;

  add(chunk: Uint8Array): void {
    if (this.writeAt === 0 && this.bytesInMemory < MEMORY_BYTES) {
      this.chunks.push(chunk);
      this.bytesInMemory += chunk.length;
      return;
    }
    try {
      this.write(chunk);
    } catch (cause) {
      // The systems' own words for a full disk are translated, so any failed write counts.
      throw new StorageFullError('The download could not be stored.', { cause });
    }
  }

  take(): Uint8Array | null {
    const chunk = this.chunks.shift();
    if (chunk) {
      this.bytesInMemory -= chunk.length;
      return chunk;
    }
    if (this.disk === null || this.writeAt === 0) {
      return null;
    }
    this.disk.handle.offset = this.readAt;
    const bytes = this.disk.handle.readBytes(Math.min(READ_BYTES, this.writeAt - this.readAt));
    this.readAt += bytes.length;
    if (this.readAt === this.writeAt) {
      this.readAt = this.writeAt = 0;
    }
    return bytes;
  }

  discard(): void {
    const { disk } = this;
    this.chunks = [];
    this.disk = null;
    disk?.handle.close();
    // The system may have emptied the cache folder meanwhile.
    if (disk?.file.exists) {
      disk.file.delete();
    }
  }

  private write(chunk: Uint8Array): void {
    if (this.writeAt >= this.nextSpaceCheckAt) {
      if (Paths.availableDiskSpace < RESERVE_BYTES) {
        throw new RangeError('The disk is nearly full.');
      }
      this.nextSpaceCheckAt = this.writeAt + MEMORY_BYTES;
    }
    if (this.disk === null) {
      const file = new File(downloadFolder(), `${++filesMade}.part`);
      file.create({ intermediates: true, overwrite: true });
      this.disk = { file, handle: file.open() };
    }
    this.disk.handle.offset = this.writeAt;
    this.disk.handle.writeBytes(chunk);
    this.writeAt += chunk.length;
  }
}
