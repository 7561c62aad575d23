import { constants, crc32, deflateRawSync, gzipSync } from 'node:zlib';

const SUFFIX_OPTIONS = { level: constants.Z_BEST_SPEED };

/** Bytes with which many responses begin, compressed once. */
export interface GzipPrefix {
  bytes: Buffer;
  /** A gzip header and complete deflate blocks, without the final block and the trailer. */
  compressedBytes: Buffer;
  checksum: number;
}

export function compressPrefix(bytes: Buffer): GzipPrefix {
  return {
    bytes,
    compressedBytes: gzipSync(bytes, { finishFlush: constants.Z_SYNC_FLUSH }),
    checksum: crc32(bytes),
  };
}

/** Returns one gzip stream (RFC 1952) of `prefix` followed by `suffix`. */
export function appendToPrefix(prefix: GzipPrefix, suffix: Buffer): Buffer {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(suffix, prefix.checksum), 0);
  trailer.writeUInt32LE(prefix.bytes.length + suffix.length, 4);
  return Buffer.concat([
    prefix.compressedBytes,
    deflateRawSync(suffix, SUFFIX_OPTIONS),
    trailer,
  ]);
}
