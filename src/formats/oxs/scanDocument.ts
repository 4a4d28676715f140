import type { Steps } from '@/domain/pattern';

import { checkChartSize } from '../chartLimits';
import { PatternFileError } from '../patternFileError';
import { ATTRIBUTE_NAMES, ELEMENT_NAMES, OxsAttribute, OxsElement, TEXT_ATTRIBUTES } from './oxsNames';
import type { PaletteTags } from './oxsPalette';
import { readProperties, type OxsProperties } from './oxsProperties';
import { MAX_PALETTE_ENTRY_COUNT, StitchCollector } from './stitchCollector';
import { UNKNOWN_NAME } from '../xml/nameTable';
import { TagRunReader } from '../xml/tagRuns';
import { XmlScanner } from '../xml/xmlScanner';
import type { XmlSource } from '../xml/xmlSource';

const CHUNK_BYTES = 32_768;
const MAX_BLEND_PART_COUNT = 16;

export interface OxsDocument {
  properties: OxsProperties;
  paletteTags: PaletteTags;
  collector: StitchCollector;
}

function readRoot(scanner: XmlScanner): void {
  scanner.readStartTag();
  if (scanner.elementId === OxsElement.Schema)
    throw new PatternFileError('xml-schema', 'The root element is schema');
  if (scanner.elementId !== OxsElement.Chart)
    throw new PatternFileError('other-xml', 'The root element is not chart');
}

/** Scans the stitch sections into typed arrays, and leaves the tags of the other sections to fast-xml-parser. */
export function* scanDocument(source: XmlSource): Steps<OxsDocument> {
  const scanner = new XmlScanner(source, ELEMENT_NAMES, ATTRIBUTE_NAMES);
  readRoot(scanner);
  const collector = new StitchCollector(scanner);
  const runReader = new TagRunReader(source, ATTRIBUTE_NAMES, TEXT_ATTRIBUTES);
  const paletteTags: PaletteTags = { items: [] };
  let properties: OxsProperties | undefined;
  let sectionId = UNKNOWN_NAME;
  let blendTags: string[] | undefined;

  const enterSection = (): void => {
    sectionId = scanner.elementId;
    if (sectionId === OxsElement.Palette) paletteTags.paletteTag ??= scanner.getTagText();
    if (sectionId === OxsElement.Properties && !properties) {
      properties = readProperties(scanner.getTagText());
      checkChartSize(properties.width, properties.height);
    }
  };

  const collectPaletteTag = (): void => {
    if (scanner.depth === 2) {
      blendTags = scanner.elementId === OxsElement.PaletteItem ? [] : undefined;
      if (
        blendTags &&
        paletteTags.items.push({ tag: scanner.getTagText(), blendTags }) > MAX_PALETTE_ENTRY_COUNT
      ) {
        throw new PatternFileError(
          'too-many-threads',
          `More than ${MAX_PALETTE_ENTRY_COUNT} palette entries`,
        );
      }
    } else if (blendTags && scanner.depth === 3 && scanner.elementId === OxsElement.Blend) {
      if (blendTags.push(scanner.getTagText()) > MAX_BLEND_PART_COUNT) {
        throw new PatternFileError('corrupt', `A blend has more than ${MAX_BLEND_PART_COUNT} parts`);
      }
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
      else if (sectionId === StitchSection && scanner.depth === 2) collectStitches();
      else if (sectionId === Palette) collectPaletteTag();
    }
    return true;
  };

  while (scanChunk()) yield scanner.offset / source.bytes.length;
  return { properties: properties ?? readProperties(), paletteTags, collector };
}
