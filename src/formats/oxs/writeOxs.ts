import { TextEncoder } from '@exodus/bytes/encoding.js';

import {
  isStitchDone,
  processInBatches,
  scaleProgress,
  STITCH_TYPE_BY_SHAPE,
  type Chart,
  type DoneMask,
  type PatternThread,
  type Steps,
  type ThreadIdentity,
} from '@/domain/pattern';

import { concatenateBytes } from '../concatenateBytes';
import { runInSlices, type TaskOptions } from '../runInSlices';
import { formatStitch, getStitchSection, STITCH_SECTIONS, type StitchSection } from './formatStitch';
import { findLossIndices } from './listOxsLosses';
import { KEEP_ATTRIBUTE } from './oxsNames';
import { escapeXml } from '../xml/xmlText';

const BATCH_SIZE = 1024;
const SECTION_BY_SHAPE = STITCH_TYPE_BY_SHAPE.map((_, shape) => getStitchSection(shape));

export interface WriteOxsOptions extends TaskOptions {
  /** Replaces the chart's own title. */
  title?: string;
}

function formatAttributes(attributes: Record<string, string | number | null>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}="${escapeXml(String(value))}"`)
    .join(' ');
}

function formatNumber({ brand, code }: ThreadIdentity): string {
  return `${brand} ${code}`.trim();
}

function formatPaletteItem(thread: PatternThread, threadIndex: number): string {
  const color = thread.rgb.slice(1);
  const attributes = formatAttributes({
    index: threadIndex + 1,
    number: thread.blendParts.map(formatNumber).join(' [+] ') || formatNumber(thread),
    name: thread.name,
    color,
    printcolor: color,
    blendcolor: 'nil',
    strands: thread.strands,
    symbol: thread.symbol,
    bsstrands: thread.backstitchStrands,
    bscolor: color,
    [KEEP_ATTRIBUTE]: 'true',
  });
  const blends = thread.blendParts.map(
    (part) => `<blend ${formatAttributes({ number: formatNumber(part), strands: part.strands })}/>\n`,
  );
  return blends.length > 0
    ? `<palette_item ${attributes}>\n${blends.join('')}</palette_item>\n`
    : `<palette_item ${attributes}/>\n`;
}

function formatHeader(chart: Chart, title: string | null): string {
  const properties = formatAttributes({
    oxsversion: '1.0',
    software: 'Crosslet',
    chartheight: chart.stitches.height,
    chartwidth: chart.stitches.width,
    charttitle: title,
    author: chart.author,
    copyright: chart.copyright,
    instructions: chart.notes,
    stitchesperinch: chart.fabricCount,
    stitchesperinch_y: chart.fabricCount,
    palettecount: chart.threads.length,
  });
  const cloth = formatAttributes({
    index: 0,
    number: 'cloth',
    name: 'cloth',
    color: chart.clothRgb.slice(1),
  });
  return `<?xml version="1.0" encoding="UTF-8"?>\n<chart>\n<properties ${properties}/>\n<palette>\n<palette_item ${cloth}/>\n`;
}

function* formatDocument(chart: Chart, doneMask: DoneMask, title: string | null): Steps<Uint8Array> {
  const { stitches } = chart;
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(formatHeader(chart, title))];
  for (const [threadIndex, thread] of chart.threads.entries()) {
    chunks.push(encoder.encode(formatPaletteItem(thread, threadIndex)));
    yield;
  }
  chunks.push(encoder.encode('</palette>\n'));

  const losses = yield* scaleProgress(findLossIndices(stitches), 0, 0.05);
  const keptIndices = new Set([...losses['special-stitches'], ...losses['repeated-stitches']]);
  const chunksBySection = new Map(
    STITCH_SECTIONS.map((section) => [section, [encoder.encode(`<${section}>\n`)]]),
  );
  const formatRange = (start: number, end: number): void => {
    const elements: Partial<Record<StitchSection, string[]>> = {};
    for (let index = start; index < end; index++) {
      let flags = isStitchDone(doneMask, index) ? ' marked="true"' : '';
      if (keptIndices.has(index)) flags += ` ${KEEP_ATTRIBUTE}="true"`;
      (elements[SECTION_BY_SHAPE[stitches.shapes[index]]] ??= []).push(formatStitch(stitches, index, flags));
    }
    for (const [section, sectionChunks] of chunksBySection) {
      if (elements[section]) sectionChunks.push(encoder.encode(elements[section].join('')));
    }
  };
  yield* scaleProgress(processInBatches(stitches.count, formatRange, BATCH_SIZE), 0.05, 0.95);

  for (const [section, sectionChunks] of chunksBySection)
    chunks.push(...sectionChunks, encoder.encode(`</${section}>\n`));
  chunks.push(encoder.encode('<commentboxes/>\n</chart>\n'));
  return yield* scaleProgress(concatenateBytes(chunks), 0.95, 1);
}

/** Writes `chart` as UTF-8 OXS, with its done stitches `marked`, without blocking the event loop. */
export function writeOxs(
  chart: Chart,
  doneMask: DoneMask,
  options: WriteOxsOptions = {},
): Promise<Uint8Array> {
  return runInSlices(formatDocument(chart, doneMask, options.title ?? chart.title), options);
}
