import type { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/**
 * A zip that takes one file at a time, and only as fast as it is read. It gets its directory from
 * `end` alone, so no program opens one that was cut short as if it were whole.
 */
export class Archive {
  private readonly zip = new ZipFile();
  private readonly closed = new AbortController();
  private readonly waiting: Readable[] = [];
  readonly stream = this.zip.outputStream as PassThrough;
  /** Aborts when the stream has closed, as it does when the reader leaves. */
  readonly signal = this.closed.signal;

  constructor(private readonly mtime: Date) {
    this.zip.on('error', (error: Error) => this.stream.destroy(error));
    this.stream.once('close', () => this.closed.abort());
  }

  // yazl keeps each entry's function to the end, so this one is shared and holds on to no file.
  private readonly handOver = (take: (error: null, bytes: Readable) => void): void => {
    for (const bytes of this.waiting.splice(0)) take(null, bytes);
  };

  /** Wait for one before adding the next. */
  async add(path: string, bytes: Readable): Promise<void> {
    try {
      this.waiting.push(bytes);
      // PDFs and photos are compressed already.
      this.zip.addReadStreamLazy(path, { mtime: this.mtime, compressionLevel: 0 }, this.handOver);
      await finished(bytes, { signal: this.signal });
    } finally {
      bytes.destroy();
    }
  }

  end(): void {
    this.zip.end();
  }
}
