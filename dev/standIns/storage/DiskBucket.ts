import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface StoredObject {
  fileName: string;
  contentType: string;
  etag: string;
}

/** Keeps objects' content in `directory`. Like the emulators' data, they last for one run. */
export class DiskBucket {
  private readonly objectsByKey = new Map<string, StoredObject>();

  constructor(readonly directory: string) {
    this.deleteDirectory();
    mkdirSync(directory, { recursive: true });
  }

  getObject(key: string): StoredObject | undefined {
    return this.objectsByKey.get(key);
  }

  listKeys(): string[] {
    return [...this.objectsByKey.keys()].sort();
  }

  readContent({ fileName }: StoredObject): Promise<Buffer> {
    return readFile(path.join(this.directory, fileName));
  }

  async putObject(key: string, content: Buffer, contentType: string): Promise<StoredObject> {
    const etag = `"${createHash('md5').update(content).digest('hex')}"`;
    const object = { fileName: randomUUID(), contentType, etag };
    await writeFile(path.join(this.directory, object.fileName), content);
    await this.deleteObject(key);
    this.objectsByKey.set(key, object);
    return object;
  }

  async deleteObject(key: string): Promise<void> {
    const object = this.objectsByKey.get(key);
    this.objectsByKey.delete(key);
    if (object) await rm(path.join(this.directory, object.fileName));
  }

  deleteDirectory(): void {
    rmSync(this.directory, { recursive: true, force: true });
  }
}
