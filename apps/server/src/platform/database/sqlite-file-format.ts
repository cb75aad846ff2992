/** The little that scrubbing needs of https://sqlite.org/fileformat.html, which is fixed for good. */
import type { FileHandle } from 'node:fs/promises';

/**
 * A page's first byte tells a b-tree page from an overflow or free page, which starts with a page
 * number, only while page numbers stay under this.
 */
export const MOST_PAGES = 2 ** 25 - 1;

/** By page type: interior index, interior table, leaf index, leaf table. */
const HEADER_BYTES: Record<number, number | undefined> = { 2: 12, 5: 12, 10: 8, 13: 8 };
const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;

/** The bytes between a b-tree page's cell pointers and its cells. SQLite never reads them. */
export function unusedPart(page: Buffer): { start: number; end: number } {
  const header = HEADER_BYTES[page.readUInt8(0)];
  if (header === undefined) return { start: 0, end: 0 };
  return { start: header + 2 * page.readUInt16BE(3), end: page.readUInt16BE(5) || page.length };
}

/** The numbers of the pages that a write-ahead log holds. */
export async function pagesInLog(log: FileHandle, pageSize: number): Promise<Set<number>> {
  const pages = new Set<number>();
  const frameBytes = FRAME_HEADER_BYTES + pageSize;
  const frames = Buffer.alloc(frameBytes * 256);
  for (let position = LOG_HEADER_BYTES; ; position += frames.length) {
    const { bytesRead } = await log.read({ buffer: frames, position });
    for (let at = 0; at + frameBytes <= bytesRead; at += frameBytes) pages.add(frames.readUInt32BE(at));
    if (bytesRead < frames.length) return pages;
  }
}
