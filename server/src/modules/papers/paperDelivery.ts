import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import {
  runReadOnlyTransaction,
  type PooledDatabase,
} from '../../db/database.ts';
import { toPaper } from './paperContent.ts';
import { loadStoredPaper } from './papers.queries.ts';
import { paperSchema } from './papers.schemas.ts';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
const COMPRESSED_ENCODINGS = ['br', 'gzip'] as const;

export interface PaperVersion {
  id: string;
  version: number;
}

type EncodedPaper = Record<'identity' | 'br' | 'gzip', Buffer>;

async function encodePaper(
  database: PooledDatabase,
  paperId: string,
): Promise<EncodedPaper> {
  const paper = await runReadOnlyTransaction(database, transaction =>
    loadStoredPaper(transaction, paperId),
  );
  // Parsing strips every field that paperSchema does not declare.
  const identity = Buffer.from(
    JSON.stringify(paperSchema.parse(toPaper(paper))),
  );
  return {
    identity,
    br: await promisify(brotliCompress)(identity, BROTLI_OPTIONS),
    gzip: await promisify(gzip)(identity),
  };
}

// Concurrent fetches of one key share a single encodePaper call.
const paperCache = new LRUCache<
  string,
  EncodedPaper,
  { database: PooledDatabase; paperId: string }
>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: paper =>
    paper.identity.length + paper.br.length + paper.gzip.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, { context }) =>
    encodePaper(context.database, context.paperId),
});

/** Sends a paper's cached, precompressed bytes. The caller has authorized the student. */
export async function sendPaper(
  database: PooledDatabase,
  { id, version }: PaperVersion,
  { request, response }: { request: Request; response: Response },
): Promise<void> {
  const encodedPaper = await paperCache.forceFetch(`${id}:${version}`, {
    context: { database, paperId: id },
  });
  const encoding = COMPRESSED_ENCODINGS.find(name =>
    request.acceptsEncodings(name),
  );
  if (encoding) {
    response.set('Content-Encoding', encoding);
  }
  response
    .vary('Accept-Encoding')
    .type('json')
    .send(encodedPaper[encoding ?? 'identity']);
}
