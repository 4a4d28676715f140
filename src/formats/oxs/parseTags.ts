import { XMLParser } from 'fast-xml-parser';

import { PatternFileError } from '../patternFileError';
import { unescapeXml } from '../xml/xmlText';

/** Attribute values by lower-case local name. */
export type Attributes = Partial<Record<string, string>>;

/** The key under which fast-xml-parser stores a node's attributes when it preserves order. */
const ATTRIBUTES_KEY = ':@';

/** The library's `removeNSPrefix` does the same, but takes a fifth of its time on a palette. */
function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns a function that reads consecutive empty-element tags, keeping the attributes that `namePattern` matches. */
export function createTagParser(namePattern: RegExp): (tagTexts: string[]) => Attributes[] {
  const parser = new XMLParser({
    preserveOrder: true,
    attributeNamePrefix: '',
    ignoreAttributes: (name) => name.startsWith('xmlns') || !namePattern.test(removePrefix(name)),
    transformAttributeName: (name) => removePrefix(name).toLowerCase(),
    // The library decodes numeric references only together with HTML's entities.
    processEntities: false,
    attributeValueProcessor: (_name, value) => unescapeXml(value),
    jPath: false,
  });
  return (tagTexts) => {
    try {
      const nodes: { [ATTRIBUTES_KEY]?: Attributes }[] = parser.parse(tagTexts.join(''));
      return tagTexts.map((_, index) => nodes[index][ATTRIBUTES_KEY] ?? {});
    } catch (error) {
      throw new PatternFileError('corrupt', `fast-xml-parser rejected a tag: ${String(error)}`);
    }
  };
}
