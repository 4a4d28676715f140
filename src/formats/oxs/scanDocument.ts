import type { Steps } from '@/domain/pattern';

import { checkChartSize } from '../chartLimits';
import { PatternFileError } from '../patternFileError';
import {
  ATTRIBUTE_NAMES,
  ELEMENT_NAMES,
  OxsAttribute,
  OxsElement,
  STITCH_ATTRIBUTE_NAMES,
  TEXT_ATTRIBUTES,
} from './oxsNames';
import { readProperties, type OxsProperties } from './oxsProperties';
import { PaletteCollector } from './paletteCollector';
import { StitchCollector } from './stitchCollector';
import { UNKNOWN_NAME } from '../xml/nameTable';
import { TagRunReader } from '../xml/tagRuns';
import { XmlScanner } from '../xml/xmlScanner';
import type { XmlSource } from '../xml/xmlSource';

const CHUNK_BYTES = 32_768;

export interface OxsDocument {
  properties: OxsProperties;
  palette: PaletteCollector;
  collector: StitchCollector;
}

function readRoot(scanner: XmlScanner): void {
  scanner.readStartTag();
  if (scanner.elementId === OxsElement.Schema)
    throw new PatternFileError('xml-schema', 'The root element is schema');
  if (scanner.elementId !== OxsElement.Chart)
    throw new PatternFileError('other-xml', 'The root element is not chart');
}

/** Checks that the document is well formed and collects its sections, in any order, in one pass. */
export function* scanDocument(source: XmlSource): Steps<OxsDocument> {
  const scanner = new XmlScanner(source, ELEMENT_NAMES, ATTRIBUTE_NAMES);
  readRoot(scanner);
  const collector = new StitchCollector(scanner);
  const runReader = new TagRunReader(source, STITCH_ATTRIBUTE_NAMES, TEXT_ATTRIBUTES);
  const palette = new PaletteCollector(scanner);
  let properties: OxsProperties | undefined;
  let sectionId = UNKNOWN_NAME;

  const enterSection = (): void => {
    sectionId = scanner.elementId;
    if (sectionId === OxsElement.Properties && !properties) {
      properties = readProperties(scanner.getTagText());
      checkChartSize(properties.width, properties.height);
    }
  };

  const collectStitches = (): void => {
    // An element without attributes is a placeholder.
    if (!scanner.hasAttributes()) return;
    // A curve has any number of points, which a run has no columns for.
    const run = scanner.hasAttribute(OxsAttribute.X3) ? undefined : runReader.readRun(scanner);
    if (run) collector.collectRun(run);
    else collector.collectElement(scanner);
  };

  /** Returns false at the end of the document. */
  const scanChunk = (): boolean => {
    const chunkEnd = scanner.offset + CHUNK_BYTES;
    const { StitchSection, Palette } = OxsElement;
    while (scanner.offset < chunkEnd) {
      if (!scanner.readStartTag()) return false;
      if (scanner.depth === 1) enterSection();
      if (sectionId === StitchSection && scanner.depth === 2) collectStitches();
      else if (sectionId === Palette) palette.collectElement();
    }
    return true;
  };

  while (scanChunk()) yield scanner.offset / source.bytes.length;
  return { properties: properties ?? readProperties(), palette, collector };
}
