import { XMLParser } from 'fast-xml-parser';

import { PatternFileError } from '../patternFileError';
import { unescapeXml } from './xmlText';

/** Attribute values by lower-case local name. */
type Attributes = Partial<Record<string, string>>;

/** The key under which fast-xml-parser stores a node's attributes when it preserves order. */
const ATTRIBUTES_KEY = ':@';

const parser = new XMLParser({
  preserveOrder: true,
  attributeNamePrefix: '',
  // The library rejects a tag that has one of these attributes.
  ignoreAttributes: [/^(__proto__|constructor|prototype)$/i],
  removeNSPrefix: true,
  transformAttributeName: (name) => name.toLowerCase(),
  // The library decodes numeric references only together with HTML's entities.
  processEntities: false,
  attributeValueProcessor: (_name, value) => unescapeXml(value),
  jPath: false,
});

/** Reads every attribute of one empty-element tag, for the rare tags whose names have no id in a `NameTable`. */
export function parseAttributes(tagText: string): Attributes {
  try {
    const [node]: { [ATTRIBUTES_KEY]?: Attributes }[] = parser.parse(tagText);
    return node[ATTRIBUTES_KEY] ?? {};
  } catch (error) {
    throw new PatternFileError('corrupt', `fast-xml-parser rejected a tag: ${String(error)}`);
  }
}
