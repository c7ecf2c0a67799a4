import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CommandError } from '../command-error';

async function downloadFile(url: string, outputPath: string): Promise<void> {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    await writeFile(outputPath, Buffer.from(await response.arrayBuffer()));
  } catch (cause) {
    throw new CommandError('The download failed', { cause });
  }
}

/** Downloads `url` to a temporary file, which is deleted once `work` has settled. */
export async function withDownload<Result>(
  url: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'postcodes-'));
  try {
    const path = join(directory, 'download.zip');
    await downloadFile(url, path);
    return await work(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
