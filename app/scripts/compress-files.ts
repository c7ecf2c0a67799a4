import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(css|html|js|mjs|svg|ttf)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Writes a Brotli and a gzip copy beside each file, so that the server compresses nothing per request. */
export async function compressFiles(directory: string): Promise<void> {
  const files = (await readdir(directory, { recursive: true })).filter((file) =>
    COMPRESSIBLE_FILE.test(file),
  );
  await Promise.all(files.map((file) => compressFile(join(directory, file))));
}
