import { Parser } from 'htmlparser2';
import { UnreadableFileError } from './UnreadableFileError.ts';

const MAX_ELEMENT_COUNT = 400_000;
const MAX_DEPTH = 100;

export interface MarkupElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: (MarkupElement | string)[];
}

export function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Parses untrusted XML or HTML into a tree of bounded size. Element names lose their namespace prefix. */
export function parseMarkup(
  markup: string,
  syntax: 'xml' | 'html',
): MarkupElement {
  const root: MarkupElement = { name: '', attributes: {}, children: [] };
  const openElements = [root];
  let elementCount = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        elementCount += 1;
        if (
          elementCount > MAX_ELEMENT_COUNT ||
          openElements.length > MAX_DEPTH
        ) {
          throw new UnreadableFileError('The file is too complex to read.');
        }
        const element = {
          name: removeNamespacePrefix(name),
          attributes,
          children: [],
        };
        openElements.at(-1)?.children.push(element);
        openElements.push(element);
      },
      ontext: text => openElements.at(-1)?.children.push(text),
      onclosetag: () => openElements.pop(),
    },
    { xmlMode: syntax === 'xml' },
  );
  parser.end(markup);
  return root;
}

/** Returns the descendants of `parent` with the given name, in document order. */
export function findElements(
  parent: MarkupElement,
  name: string,
): MarkupElement[] {
  return parent.children
    .filter(child => typeof child !== 'string')
    .flatMap(child => [
      ...(child.name === name ? [child] : []),
      ...findElements(child, name),
    ]);
}

export function getTextContent(node: MarkupElement | string): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}
