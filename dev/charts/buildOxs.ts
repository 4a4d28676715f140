import { readPattern, type ImportedPattern } from '@/formats';

export interface OxsContent {
  /** The attributes of `properties`. */
  properties?: string;
  /** The children of `palette`. The default has the cloth, DMC 310 at index 1 and DMC 666 at index 2. */
  palette?: string;
  full?: string;
  part?: string;
  back?: string;
  objects?: string;
}

const DEFAULT_PALETTE = [
  '<palette_item index="0" number="cloth" color="FFFFFF"/>',
  '<palette_item index="1" number="DMC 310" name="Black" color="000000"/>',
  '<palette_item index="2" number="DMC 666" name="Bright Red" color="E31D42"/>',
].join('\n');

/** Builds the text of an OXS file from the XML of its sections. */
export function buildOxs(content: OxsContent): string {
  const { properties = 'chartwidth="4" chartheight="3"', palette = DEFAULT_PALETTE } = content;
  return [
    '<chart>',
    `<properties ${properties}/>`,
    `<palette>${palette}</palette>`,
    `<fullstitches>${content.full ?? ''}</fullstitches>`,
    `<partstitches>${content.part ?? ''}</partstitches>`,
    `<backstitches>${content.back ?? ''}</backstitches>`,
    `<ornaments_inc_knots_and_beads>${content.objects ?? ''}</ornaments_inc_knots_and_beads>`,
    '</chart>',
  ].join('\n');
}

/** Imports OXS text, as UTF-8. */
export function readOxsText(text: string): Promise<ImportedPattern> {
  return readPattern({ fileName: 'chart.oxs', bytes: new TextEncoder().encode(text) });
}
