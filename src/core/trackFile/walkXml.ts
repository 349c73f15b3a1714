import { strFromU8 } from 'fflate';
import { SaxesParser } from 'saxes';

import { TrackFileError } from './trackFileError';

const MAX_DEPTH = 64;

export type XmlAttributes = Record<string, string | undefined>;

/** Names have no namespace prefix. The root's `parentName` is undefined. */
export interface XmlVisitor {
  openElement(name: string, parentName: string | undefined, attributes: XmlAttributes): void;
  /** `text` is meaningful only for an element without children. */
  closeElement?(name: string, parentName: string | undefined, text: string): void;
}

/** Visits the elements of a UTF-8 document without building a tree. Never expands a DTD entity. */
export function walkXml(content: Uint8Array, visitor: XmlVisitor): void {
  const parser = new SaxesParser();
  const openNames: string[] = [];
  let text = '';

  function appendText(chunk: string): void {
    text += chunk;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', (tag) => {
    if (openNames.length === MAX_DEPTH) {
      throw new TrackFileError('damaged', `XML nesting exceeds MAX_DEPTH=${MAX_DEPTH}`);
    }
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    visitor.openElement(name, openNames[openNames.length - 1], tag.attributes);
    openNames.push(name);
    text = '';
  });
  parser.on('closetag', () => {
    const name = openNames.pop() ?? '';
    visitor.closeElement?.(name, openNames[openNames.length - 1], text);
  });
  parser.on('error', (cause) => {
    throw new TrackFileError('damaged', `truncated or invalid XML (${cause.message})`, { cause });
  });
  parser.write(strFromU8(content).trimStart()).close();
}
