import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Project } from '@/domain/records';
import { readPattern } from '@/formats';
import type { Runtime } from '@/runtime';

import { seedProject } from '../testing/seedProject';

const CACHE_DIRECTORY = path.resolve('node_modules/.cache/catalog-designs');

/** Returns the OXS file of the catalog design `slug`, which the server's exporter builds on first use. */
export function readDesignFile(slug: string): Uint8Array {
  const filePath = path.join(CACHE_DIRECTORY, `${slug}.oxs`);
  if (!existsSync(filePath)) {
    const exportArguments = ['-m', 'catalog.designs.export', '--output-directory', CACHE_DIRECTORY, slug];
    execFileSync(path.resolve('server/.venv/bin/python'), exportArguments, { cwd: 'server' });
  }
  return readFileSync(filePath);
}

/** Stores the catalog design `slug` as a project with the first `doneFraction` of its stitches done. */
export async function seedDesign(
  runtime: Runtime,
  slug: string,
  doneFraction = 0,
  fields: Partial<Project> = {},
): Promise<Project> {
  const sourceBytes = readDesignFile(slug);
  const { chart } = await readPattern({ fileName: `${slug}.oxs`, bytes: sourceBytes });
  const doneCount = Math.round(chart.stitches.count * doneFraction);
  return seedProject(runtime, chart, { doneCount, sourceBytes, sourceCatalogId: slug, ...fields });
}
