import path from 'node:path/posix';
import { text } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { findElements, parseMarkup, type MarkupElement } from '../../markup.ts';
import { UnreadableFileError } from '../../UnreadableFileError.ts';

const MAX_ENTRY_COUNT = 1000;
const MAX_XML_MEGABYTES = 20;

export interface Relationship {
  id: string;
  /** The last segment of the type URI, such as `worksheet`. */
  type: string;
  partName: string;
}

export interface XlsxArchive {
  /** Returns an empty document for a part that does not exist. */
  readPart(partName: string | undefined): MarkupElement;
  readRelationships(partName: string): Relationship[];
}

async function extractXmlParts(bytes: Buffer): Promise<Map<string, string>> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  const parts = new Map<string, string>();
  let totalBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) {
      continue;
    }
    // yauzl aborts an entry that inflates beyond its declared uncompressedSize.
    totalBytes += entry.uncompressedSize;
    if (
      totalBytes > MAX_XML_MEGABYTES * 1024 * 1024 ||
      zipFile.entryCount > MAX_ENTRY_COUNT
    ) {
      throw new UnreadableFileError(
        `The workbook expands to more than ${MAX_XML_MEGABYTES} MB or ${MAX_ENTRY_COUNT} parts. Copy the questions to a new workbook.`,
      );
    }
    const stream = await zipFile.openReadStreamPromise(entry);
    parts.set(`/${entry.fileName}`, await text(stream));
  }
  return parts;
}

export async function openXlsxArchive(bytes: Buffer): Promise<XlsxArchive> {
  const parts = await extractXmlParts(bytes).catch((error: unknown) => {
    throw error instanceof UnreadableFileError
      ? error
      : new UnreadableFileError(
          'The workbook is damaged. Open it and save it again as .xlsx.',
        );
  });

  function readPart(partName = ''): MarkupElement {
    return parseMarkup(parts.get(partName) ?? '', 'xml');
  }

  function readRelationships(partName: string): Relationship[] {
    const { dir, base } = path.parse(partName);
    const part = readPart(path.join(dir, '_rels', `${base}.rels`));
    return findElements(part, 'Relationship').map(({ attributes }) => ({
      id: attributes.Id ?? '',
      type: path.basename(attributes.Type ?? ''),
      partName: path.resolve(dir, attributes.Target ?? ''),
    }));
  }

  return { readPart, readRelationships };
}
