import { PatternFileError } from '../patternFileError';
import { OxsAttribute, OxsElement } from './oxsNames';
import type { XmlScanner } from '../xml/xmlScanner';

export const CLOTH_INDEX = 0;

/** Bounds the memory that a palette can take. Real files have a few hundred entries. */
export const MAX_PALETTE_ENTRY_COUNT = 20_000;
const MAX_BLEND_PART_COUNT = 16;

/** The attributes of a `blend` element. A missing text is '' and a missing number is NaN. */
export interface BlendItem {
  number: string;
  strands: number;
}

/** The attributes and children of a `palette_item` element. */
export interface PaletteItem extends BlendItem {
  /** The value that `palindex` refers to. */
  index: number;
  name: string;
  color: string;
  blendColor: string;
  backstitchStrands: number;
  symbol: string;
  /** See `KEEP_ATTRIBUTE`. */
  isKept: boolean;
  blends: BlendItem[];
}

/** Collects the `palette` section as the file spells it. */
export class PaletteCollector {
  /** The `filename` attribute of the section. */
  fileName = '';
  readonly items: PaletteItem[] = [];

  /** The open child of the section, if it is an item. */
  private openItem: PaletteItem | undefined;

  constructor(private readonly scanner: XmlScanner) {}

  /** Collects the scanner's current element: the section or one of its descendants. */
  collectElement(): void {
    const { scanner } = this;
    if (scanner.depth === 1) {
      this.fileName ||= scanner.getText(OxsAttribute.FileName);
    } else if (scanner.depth === 2) {
      this.openItem = scanner.elementId === OxsElement.PaletteItem ? this.addItem() : undefined;
    } else if (scanner.depth === 3 && scanner.elementId === OxsElement.Blend && this.openItem) {
      this.addBlend(this.openItem);
    }
  }

  private addItem(): PaletteItem {
    const { scanner, items } = this;
    if (items.length === MAX_PALETTE_ENTRY_COUNT) {
      throw new PatternFileError('too-many-threads', `More than ${MAX_PALETTE_ENTRY_COUNT} palette entries`);
    }
    const item = {
      index: scanner.hasAttribute(OxsAttribute.Index) ? scanner.getNumber(OxsAttribute.Index) : items.length,
      number: scanner.getText(OxsAttribute.Number),
      name: scanner.getText(OxsAttribute.Name),
      color: scanner.getText(OxsAttribute.Color),
      blendColor: scanner.getKeyword(OxsAttribute.BlendColor),
      strands: scanner.getNumber(OxsAttribute.Strands),
      backstitchStrands: scanner.getNumber(OxsAttribute.BackstitchStrands),
      symbol: scanner.getText(OxsAttribute.Symbol),
      isKept: scanner.hasAttribute(OxsAttribute.Keep),
      blends: [],
    };
    items.push(item);
    return item;
  }

  private addBlend({ blends }: PaletteItem): void {
    const { scanner } = this;
    if (blends.length === MAX_BLEND_PART_COUNT) {
      throw new PatternFileError('corrupt', `A blend has more than ${MAX_BLEND_PART_COUNT} parts`);
    }
    blends.push({
      number: scanner.getText(OxsAttribute.Number),
      strands: scanner.getNumber(OxsAttribute.Strands),
    });
  }
}
