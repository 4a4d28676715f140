import type { ChartDetails } from '@/domain/pattern';

import { parseAttributes } from '../xml/parseAttributes';
import { parseXmlNumber } from '../xml/xmlText';

export interface OxsProperties extends Omit<ChartDetails, 'threads' | 'clothRgb'> {
  /** The declared size, or 0. */
  width: number;
  height: number;
}

const MAX_DECLARED_FABRIC_COUNT = 1000;

function findText(...values: (string | undefined)[]): string | null {
  return values.map((value) => value?.trim()).find(Boolean) ?? null;
}

function findLine(...values: (string | undefined)[]): string | null {
  return findText(...values)?.replace(/[\t\n\r]/g, ' ') ?? null;
}

function findSize(...values: (string | undefined)[]): number {
  return Math.ceil(values.map(parseXmlNumber).find((size) => size >= 0) ?? 0);
}

/** Reads the `properties` tag, which a chart can lack. */
export function readProperties(tagText = '<properties/>'): OxsProperties {
  const attributes = parseAttributes(tagText);
  const fabricCount = parseXmlNumber(attributes.stitchesperinch);
  return {
    width: findSize(attributes.chartwidth, attributes.width),
    height: findSize(attributes.chartheight, attributes.height),
    title: findLine(attributes.charttitle, attributes.title, attributes.chattitle),
    author: findLine(attributes.author),
    copyright: findLine(attributes.copyright),
    notes: findText(attributes.instructions),
    fabricCount:
      fabricCount >= 1 && fabricCount <= MAX_DECLARED_FABRIC_COUNT ? Math.round(fabricCount) : null,
  };
}
