import { createNameTable } from '../xml/nameTable';

// Both enums start at `FIRST_NAME_ID`, as a literal because Babel cannot inline an imported constant.

export enum OxsElement {
  Chart = 2,
  Schema,
  Properties,
  Palette,
  PaletteItem,
  Blend,
  StitchSection,
  Stitch,
  PartStitch,
  Backstitch,
  Object,
}

export enum OxsAttribute {
  X = 2,
  Y,
  X1,
  Y1,
  X2,
  Y2,
  X3,
  PaletteIndex,
  PaletteIndex1,
  PaletteIndex2,
  Direction,
  ObjectType,
  Petite,
  Marked,
  Keep,
  Join,
  FileName,
  Index,
  Number,
  Name,
  Color,
  BlendColor,
  Strands,
  BackstitchStrands,
  Symbol,
}

/** The attributes of stitch elements that hold text. */
export const TEXT_ATTRIBUTES = [
  OxsAttribute.ObjectType,
  OxsAttribute.Petite,
  OxsAttribute.Marked,
  OxsAttribute.Keep,
];

/** An extension that exempts a stitch or a palette entry from merging. Other programs ignore it. */
export const KEEP_ATTRIBUTE = 'crosslet_keep';

/** An extension that makes a backstitch part of the previous one. Its value is a `JoinKind`. */
export const JOIN_ATTRIBUTE = 'crosslet_join';

export enum JoinKind {
  SamePolyline = 1,
  NewPolyline = 2,
}

export const ELEMENT_NAMES = createNameTable({
  chart: OxsElement.Chart,
  schema: OxsElement.Schema,
  properties: OxsElement.Properties,
  palette: OxsElement.Palette,
  palette_item: OxsElement.PaletteItem,
  color: OxsElement.PaletteItem,
  blend: OxsElement.Blend,
  fullstitches: OxsElement.StitchSection,
  partstitches: OxsElement.StitchSection,
  backstitches: OxsElement.StitchSection,
  ornaments_inc_knots_and_beads: OxsElement.StitchSection,
  stitch: OxsElement.Stitch,
  partstitch: OxsElement.PartStitch,
  backstitch: OxsElement.Backstitch,
  object: OxsElement.Object,
});

const STITCH_ATTRIBUTE_IDS = {
  x: OxsAttribute.X,
  y: OxsAttribute.Y,
  x1: OxsAttribute.X1,
  y1: OxsAttribute.Y1,
  x2: OxsAttribute.X2,
  y2: OxsAttribute.Y2,
  x3: OxsAttribute.X3,
  palindex: OxsAttribute.PaletteIndex,
  palindex1: OxsAttribute.PaletteIndex1,
  palindex2: OxsAttribute.PaletteIndex2,
  direction: OxsAttribute.Direction,
  objecttype: OxsAttribute.ObjectType,
  petit: OxsAttribute.Petite,
  marked: OxsAttribute.Marked,
  [KEEP_ATTRIBUTE]: OxsAttribute.Keep,
  [JOIN_ATTRIBUTE]: OxsAttribute.Join,
};

export const STITCH_ATTRIBUTE_NAMES = createNameTable(STITCH_ATTRIBUTE_IDS);

export const ATTRIBUTE_NAMES = createNameTable({
  ...STITCH_ATTRIBUTE_IDS,
  filename: OxsAttribute.FileName,
  index: OxsAttribute.Index,
  number: OxsAttribute.Number,
  name: OxsAttribute.Name,
  color: OxsAttribute.Color,
  blendcolor: OxsAttribute.BlendColor,
  strands: OxsAttribute.Strands,
  bsstrands: OxsAttribute.BackstitchStrands,
  symbol: OxsAttribute.Symbol,
});
