import { XMLParser } from 'fast-xml-parser';

import { PatternFileError } from '../patternFileError';
import { unescapeXml } from '../xml/xmlText';

/** Attribute values by lower-case local name. */
export type Attributes = Partial<Record<string, string>>;

/** The key under which fast-xml-parser stores a node's attributes when it preserves order. */
const ATTRIBUTES_KEY = ':@';

/** Returns a function that reads consecutive empty-element tags, keeping the attributes that `namePattern` matches. */
export function createTagParser(namePattern: RegExp): (tagTexts: string[]) => Attributes[] {
  const parser = new XMLParser({
    preserveOrder: true,
    removeNSPrefix: true,
    attributeNamePrefix: '',
    ignoreAttributes: (name) => !namePattern.test(name),
    transformAttributeName: (name) => name.toLowerCase(),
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
