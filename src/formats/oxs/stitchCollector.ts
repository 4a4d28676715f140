import { StitchList, StitchShape } from '@/domain/pattern';

import type { OmissionReason } from '../importedPattern';
import { PatternFileError } from '../patternFileError';
import { getObjectGeometry } from './objectShapes';
import { JoinKind, OxsAttribute, OxsElement } from './oxsNames';
import { CLOTH_INDEX, MAX_PALETTE_ENTRY_COUNT } from './paletteCollector';
import { parseAttributes } from '../xml/parseAttributes';
import type { TagRun } from '../xml/tagRuns';
import type { ElementAttributes, XmlScanner } from '../xml/xmlScanner';
import { parseXmlNumber } from '../xml/xmlText';

/** The stitches that name one `palindex`. The palette can follow them, so it is resolved afterwards. */
export interface PaletteUse {
  /** The value of `StitchList.paletteIndices` for these stitches. */
  slot: number;
  stitchCount: number;
  beadCount: number;
  /** The smallest chart that contains the stitches. */
  width: number;
  height: number;
}

// Reading an enum member costs two lookups without a JIT compiler, which shows over a million stitches.
const { X, Y, X1, Y1, X2, Y2, PaletteIndex, ObjectType, Marked, Keep, Join } = OxsAttribute;
const { Stitch, PartStitch, Backstitch } = OxsElement;

function isTrue(keyword: string): boolean {
  return keyword === 'true' || keyword === '1';
}

function isCoordinate(value: number): boolean {
  return value >= 0;
}

function isCellCoordinate(value: number): boolean {
  return value >= 0 && value % 1 === 0;
}

/** Converts the children of the stitch sections into a `StitchList`, and counts those that it skips. */
export class StitchCollector {
  readonly stitches = new StitchList();
  readonly usesByPaletteIndex = new Map<number, PaletteUse>();
  /** The indices of the listed stitches that are exempt from duplicate removal. */
  readonly keptIndices = new Set<number>();
  readonly omissionCounts: Record<OmissionReason, number> = {
    'invalid-coordinate': 0,
    'unknown-type': 0,
    'unknown-thread': 0,
  };

  /** The element that is being collected. */
  private element: ElementAttributes;

  constructor(private readonly scanner: XmlScanner) {
    this.element = scanner;
  }

  /** Collects an element that has the name of the scanner's current one. */
  collectElement(element: ElementAttributes): void {
    const { elementId } = this.scanner;
    this.element = element;
    if (elementId === Stitch) this.collectFullStitch();
    else if (elementId === Backstitch) this.collectBackstitch();
    else if (elementId === PartStitch) this.collectPartStitch();
    else if (elementId === OxsElement.Object) this.collectObject();
  }

  collectRun(run: TagRun): void {
    if (this.scanner.elementId === Stitch && this.collectCrosses(run)) return;
    for (; run.rowStart < run.values.length; run.rowStart += run.columnCount) this.collectElement(run);
  }

  /** `collectFullStitch` without its calls, for the bulk of a chart. Returns false when `run` lacks a column. */
  private collectCrosses(run: TagRun): boolean {
    const { values, columnCount } = run;
    const { [X]: xColumn, [Y]: yColumn, [PaletteIndex]: paletteColumn, [Marked]: markedColumn } = run.columns;
    if (xColumn === undefined || yColumn === undefined || paletteColumn === undefined) return false;
    const { stitches, usesByPaletteIndex } = this;
    const numbers = values as number[];
    for (let rowStart = 0, end = values.length; rowStart < end; rowStart += columnCount) {
      const x = numbers[rowStart + xColumn];
      const y = numbers[rowStart + yColumn];
      const use = usesByPaletteIndex.get(numbers[rowStart + paletteColumn]);
      if (use === undefined || (x | 0) !== x || (y | 0) !== y) {
        run.rowStart = rowStart;
        this.collectElement(run);
        continue;
      }
      use.stitchCount++;
      if (x >= use.width) use.width = x + 1;
      if (y >= use.height) use.height = y + 1;
      const isDone =
        markedColumn !== undefined && isTrue((values[rowStart + markedColumn] as string).toLowerCase());
      stitches.addCross(x, y, use.slot, isDone);
    }
    return true;
  }

  private collectFullStitch(): void {
    const { element } = this;
    const x = element.getNumber(X);
    const y = element.getNumber(Y);
    if (!isCellCoordinate(x) || !isCellCoordinate(y)) this.omissionCounts['invalid-coordinate']++;
    else this.addGridStitch(StitchShape.Cross, x, y, element.getNumber(PaletteIndex));
  }

  private collectPartStitch(): void {
    const { element } = this;
    const x = element.getNumber(X);
    const y = element.getNumber(Y);
    const direction = element.getNumber(OxsAttribute.Direction);
    const first = this.getPartPaletteIndex(OxsAttribute.PaletteIndex1);
    const second = this.getPartPaletteIndex(OxsAttribute.PaletteIndex2);
    if (!isCellCoordinate(x) || !isCellCoordinate(y)) {
      this.omissionCounts['invalid-coordinate']++;
    } else if (direction === 1) {
      this.addGridStitch(StitchShape.ThreeQuarterBottomLeft, x, y, first);
      this.addGridStitch(StitchShape.ThreeQuarterTopRight, x, y, second);
    } else if (direction === 2) {
      this.addGridStitch(StitchShape.ThreeQuarterTopLeft, x, y, first);
      this.addGridStitch(StitchShape.ThreeQuarterBottomRight, x, y, second);
    } else if (direction === 3 || direction === 4) {
      const shape = direction === 3 ? StitchShape.HalfSlash : StitchShape.HalfBackslash;
      this.addGridStitch(shape, x, y, first === CLOTH_INDEX ? second : first);
    } else {
      this.omissionCounts['unknown-type']++;
    }
  }

  /** A missing or blank index is the cloth, unless the element names no thread at all. */
  private getPartPaletteIndex(attribute: OxsAttribute): number {
    const { element } = this;
    const paletteIndex = element.getNumber(attribute);
    if (!Number.isNaN(paletteIndex) || element.getKeyword(attribute) !== '') return paletteIndex;
    const namesNoThread =
      attribute === OxsAttribute.PaletteIndex1 && !element.hasAttribute(OxsAttribute.PaletteIndex2);
    return namesNoThread ? NaN : CLOTH_INDEX;
  }

  private collectBackstitch(): void {
    const { element } = this;
    const objectType = element.getKeyword(ObjectType);
    const points =
      objectType === 'curvedstitch' && element.hasAttribute(OxsAttribute.X3)
        ? this.readCurvePoints()
        : [element.getNumber(X1), element.getNumber(Y1), element.getNumber(X2), element.getNumber(Y2)];
    let right = 0;
    let bottom = 0;
    let hasLength = false;
    for (let index = 0; index < points.length; index += 2) {
      const x = points[index];
      const y = points[index + 1];
      if (!isCoordinate(x) || !isCoordinate(y)) {
        this.omissionCounts['invalid-coordinate']++;
        return;
      }
      if (x > right) right = x;
      if (y > bottom) bottom = y;
      if (x !== points[0] || y !== points[1]) hasLength = true;
    }

    let shape = StitchShape.Line;
    if (objectType === 'bugle') shape = StitchShape.Bugle;
    else if (objectType === 'daisy') shape = StitchShape.Daisy;
    if (element.hasAttribute(Join) && this.joinPreviousLine(points, right, bottom)) return;
    if (hasLength || element.hasAttribute(Keep))
      this.addFreeStitch(shape, points, Math.ceil(right), Math.ceil(bottom));
  }

  private readCurvePoints(): number[] {
    const attributes = parseAttributes(this.scanner.getTagText());
    const points: number[] = [];
    for (let number = 1; number <= 2 || attributes[`x${number}`]; number++) {
      points.push(parseXmlNumber(attributes[`x${number}`]), parseXmlNumber(attributes[`y${number}`]));
    }
    return points;
  }

  /** Returns false when the previous stitch is not a line of the same thread. */
  private joinPreviousLine(points: number[], right: number, bottom: number): boolean {
    const { element, stitches } = this;
    const use = this.usesByPaletteIndex.get(element.getNumber(PaletteIndex));
    const lastIndex = stitches.listedCount - 1;
    if (
      !use ||
      stitches.shapes[lastIndex] !== StitchShape.Line ||
      stitches.paletteIndices[lastIndex] !== use.slot
    ) {
      return false;
    }
    stitches.appendPoints(
      element.getNumber(Join) === JoinKind.SamePolyline ? points.slice(2) : [NaN, NaN, ...points],
    );
    use.width = Math.max(use.width, Math.ceil(right));
    use.height = Math.max(use.height, Math.ceil(bottom));
    return true;
  }

  private collectObject(): void {
    const { element } = this;
    const x = element.getNumber(element.hasAttribute(X1) ? X1 : X);
    const y = element.getNumber(element.hasAttribute(Y1) ? Y1 : Y);
    if (!isCoordinate(x) || !isCoordinate(y)) {
      this.omissionCounts['invalid-coordinate']++;
      return;
    }
    const cellX = Math.floor(x);
    const cellY = Math.floor(y);
    const objectType = element.getKeyword(ObjectType);
    const gridShape = this.getObjectGridShape(objectType, x - cellX, y - cellY);
    if (gridShape !== undefined) {
      this.addGridStitch(gridShape, cellX, cellY, element.getNumber(PaletteIndex));
      return;
    }

    const geometry = getObjectGeometry(objectType);
    if (!geometry) {
      this.omissionCounts['unknown-type']++;
      return;
    }
    // Rounding first gives the same points when an exported position is read again.
    const points = geometry.offsets.map((offset, index) => Math.fround(index % 2 === 0 ? x : y) + offset);
    if (points.length === 2) this.addFreeStitch(geometry.shape, points, Math.ceil(x), Math.ceil(y));
    else this.addFreeStitch(geometry.shape, points, cellX + 1, cellY + 1);
  }

  private getObjectGridShape(
    objectType: string,
    fractionX: number,
    fractionY: number,
  ): StitchShape | undefined {
    if (objectType === 'tent') {
      return this.element.getNumber(OxsAttribute.Direction) === 1
        ? StitchShape.HalfBackslash
        : StitchShape.HalfSlash;
    }
    if (objectType === 'quarter' || objectType === 'petite') {
      const petite = this.element.getKeyword(OxsAttribute.Petite);
      const topLeftShape =
        petite === 'false' || petite === '0' ? StitchShape.QuarterTopLeft : StitchShape.PetiteTopLeft;
      return topLeftShape + (fractionX >= 0.5 ? 1 : 0) + (fractionY >= 0.5 ? 2 : 0);
    }
    return objectType === 'fullcross' && fractionX === 0 && fractionY === 0 ? StitchShape.Cross : undefined;
  }

  private addGridStitch(shape: StitchShape, x: number, y: number, paletteIndex: number): void {
    if (paletteIndex === CLOTH_INDEX) return;
    const { slot } = this.recordUse(paletteIndex, x + 1, y + 1);
    if (this.element.hasAttribute(Keep) && shape !== StitchShape.Cross)
      this.keptIndices.add(this.stitches.listedCount);
    this.stitches.addGridStitch(shape, x, y, slot, this.isMarked());
  }

  private addFreeStitch(shape: StitchShape, points: number[], width: number, height: number): void {
    const paletteIndex = this.element.getNumber(PaletteIndex);
    if (paletteIndex === CLOTH_INDEX) return;
    const use = this.recordUse(paletteIndex, width, height);
    if (shape === StitchShape.Bead || shape === StitchShape.Bugle) use.beadCount++;
    if (this.element.hasAttribute(Keep)) this.keptIndices.add(this.stitches.listedCount);
    this.stitches.addFreeStitch(shape, points, use.slot, this.isMarked());
  }

  private recordUse(paletteIndex: number, width: number, height: number): PaletteUse {
    const use = this.usesByPaletteIndex.get(paletteIndex) ?? this.createUse(paletteIndex);
    use.stitchCount++;
    if (width > use.width) use.width = width;
    if (height > use.height) use.height = height;
    return use;
  }

  private createUse(paletteIndex: number): PaletteUse {
    const use = { slot: this.usesByPaletteIndex.size, stitchCount: 0, beadCount: 0, width: 0, height: 0 };
    if (use.slot === MAX_PALETTE_ENTRY_COUNT) {
      throw new PatternFileError(
        'too-many-threads',
        `More than ${MAX_PALETTE_ENTRY_COUNT} distinct palindex values`,
      );
    }
    this.usesByPaletteIndex.set(paletteIndex, use);
    return use;
  }

  private isMarked(): boolean {
    return isTrue(this.element.getKeyword(Marked));
  }
}
