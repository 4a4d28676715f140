/**
 * Runs the app's importer on each file and prints one line of JSON per file, in order.
 *
 * Usage: npm run -s pattern:inspect -- FILE...
 */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { countDoneStitches, createEmptyStitchCounts, STITCH_TYPES } from '@/domain/pattern';
import { checkPatternFile, PatternFileError, readPattern } from '@/formats';

async function inspectFile(file: string): Promise<object> {
  // npm runs scripts from the project root and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', file);
  const fileName = path.basename(file);
  checkPatternFile({ fileName, byteCount: (await stat(filePath)).size });
  const { buffer, byteOffset, length } = await readFile(filePath);
  const { chart, doneMask, omissions } = await readPattern({
    fileName,
    bytes: new Uint8Array(buffer, byteOffset, length),
  });

  const stitchCounts = createEmptyStitchCounts();
  for (const thread of chart.threads) {
    for (const type of STITCH_TYPES) stitchCounts[type] += thread.stitchCounts[type];
  }
  for (const { reason, count } of omissions) console.error(`${file}: left out ${count} (${reason})`);
  return {
    file,
    title: chart.title,
    width: chart.stitches.width,
    height: chart.stitches.height,
    fabricCount: chart.fabricCount,
    totalCount: chart.stitches.count,
    doneCount: countDoneStitches(doneMask),
    threadCount: chart.threads.length,
    stitchCounts,
  };
}

function describeError(error: unknown): string {
  return error instanceof PatternFileError ? `${error.code}: ${error.message}` : String(error);
}

async function inspectFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s pattern:inspect -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    const report = await inspectFile(file).catch((error: unknown) => {
      process.exitCode = 1;
      return { file, error: describeError(error) };
    });
    console.log(JSON.stringify(report));
  }
}

void inspectFiles(process.argv.slice(2));
