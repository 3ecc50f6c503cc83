import { open } from 'node:fs/promises';
import type { Movie } from 'mp4box';
import { unreadable } from '../../core/files/delimited';

const CHUNK_BYTES = 1024 * 1024;
// The index of a day-long video is smaller than this.
const MOST_CHUNKS = 32;

/** Reads the file's index and skips its pictures. */
async function readIndex(path: string): Promise<Movie | undefined> {
  const { createFile, MP4BoxBuffer } = await import('mp4box');
  const parser = createFile();
  const found: { movie?: Movie; broken?: true } = {};
  parser.onReady = (movie) => Object.assign(found, { movie });
  parser.onError = () => Object.assign(found, { broken: true });
  const file = await open(path);
  try {
    for (let position = 0, chunk = 0; !found.movie && !found.broken && chunk < MOST_CHUNKS; chunk++) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(CHUNK_BYTES), 0, CHUNK_BYTES, position);
      if (bytesRead === 0) break;
      position = parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(buffer.buffer.slice(0, bytesRead), position));
    }
  } finally {
    await file.close();
  }
  return found.movie;
}

/** The length of a video that every phone and browser can play. Any other file is refused. */
export async function playableSeconds(path: string): Promise<number> {
  const movie = await readIndex(path).catch(() => undefined);
  if (!movie?.videoTracks[0]?.codec.startsWith('avc'))
    throw unreadable('This is not an MP4 video in H.264, so not every phone could play it.');
  return Math.max(1, Math.round(movie.duration / movie.timescale) || 0);
}
