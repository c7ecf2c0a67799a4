import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { CommandError } from '../command-error';

export interface ZipArchive {
  /** Ignores case, and any enclosing directory, which appears when a download is unzipped and zipped again. */
  readFile(name: string): Promise<Buffer>;
  close(): void;
}

async function readEntry(zipFile: yauzl.ZipFile, entry: yauzl.Entry): Promise<Buffer> {
  try {
    const content = await buffer(await zipFile.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) throw new Error('checksum mismatch');
    return content;
  } catch (cause) {
    throw new CommandError(`${entry.fileName} is corrupt`, { cause });
  }
}

export async function openZipArchive(path: string): Promise<ZipArchive> {
  const zipFile = await yauzl.openPromise(path, { autoClose: false }).catch((cause: unknown) => {
    throw cause instanceof Error && 'syscall' in cause
      ? new CommandError('The file cannot be read', { cause })
      : new CommandError('The file is not a zip archive, or it is truncated');
  });
  const entries: yauzl.Entry[] = [];
  for await (const entry of zipFile.eachEntry()) entries.push(entry);

  return {
    async readFile(name) {
      const suffix = `/${name.toLowerCase()}`;
      const entry = entries.find(({ fileName }) => `/${fileName.toLowerCase()}`.endsWith(suffix));
      if (!entry)
        throw new CommandError(`The archive has no ${name}. Expected Code-Point Open in CSV format`);
      return readEntry(zipFile, entry);
    },
    close: () => zipFile.close(),
  };
}
