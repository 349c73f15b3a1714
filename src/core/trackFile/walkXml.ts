import { strFromU8 } from 'fflate';
import { decode as decodeEntity, Parser } from 'saxen';

import { TrackFileError } from './trackFileError';

const MAX_DEPTH = 64;
const MAX_CODE_POINT = 0x10ffff;

/** XML allows `lat = "46"`, but saxen skips such an attribute. */
const SPACED_COORDINATE_PATTERN = /\b(lat|lon)(?:\s+=\s*|=\s+)(?=["'])/g;

/** The values still hold their entities; see `decodeXmlText`. */
export type XmlAttributes = Record<string, string | undefined>;

/** Names have no namespace prefix. The root's `parentName` is undefined. */
export interface XmlVisitor {
  openElement(name: string, parentName: string | undefined, attributes: XmlAttributes): void;
  /** `text` is decoded, and meaningful only for an element without children. */
  closeElement?(name: string, parentName: string | undefined, text: string): void;
}

/** saxen alone would truncate a character reference above U+FFFF, such as an emoji. */
export function decodeXmlText(text: string): string {
  if (!text.includes('&')) {
    return text;
  }
  return text.replace(/&(?:#(\w+)|\w+);/g, (entity, digits: string | undefined) => {
    // The leading 0 turns the digits `x10D` into a hexadecimal literal.
    const codePoint = digits === undefined ? NaN : Number(`0${digits}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : decodeEntity(entity);
  });
}

/** Visits the elements of a UTF-8 document without building a tree. Never expands a DTD entity. */
export function walkXml(content: Uint8Array, visitor: XmlVisitor): void {
  const parser = new Parser();
  const openNames: string[] = [];
  let text = '';

  parser.on('text', (chunk) => {
    text += decodeXmlText(chunk);
  });
  parser.on('cdata', (chunk) => {
    text += chunk;
  });
  parser.on('openTag', (qualifiedName, getAttributes) => {
    if (openNames.length === MAX_DEPTH) {
      throw new TrackFileError('damaged', `XML nesting exceeds MAX_DEPTH=${MAX_DEPTH}`);
    }
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    visitor.openElement(name, openNames[openNames.length - 1], getAttributes());
    openNames.push(name);
    text = '';
  });
  parser.on('closeTag', () => {
    const name = openNames.pop() ?? '';
    visitor.closeElement?.(name, openNames[openNames.length - 1], text);
  });
  parser.on('error', (cause) => {
    throw new TrackFileError('damaged', `truncated or invalid XML (${cause.message})`, { cause });
  });
  parser.parse(strFromU8(content).replace(SPACED_COORDINATE_PATTERN, '$1='));
}
