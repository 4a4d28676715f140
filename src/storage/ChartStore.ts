import type { Chart } from '@/domain/pattern';
import type { Pattern } from '@/domain/records';
import type { Crypto, FileStore } from '@/services';

import { decodeChart } from './chartFile';
import { getPatternDirectory } from './paths';
import { StorageError } from './StorageError';

export interface PatternFiles {
  /** The file that the user imported. */
  source: Uint8Array;
  /** The result of `encodeChart`. It fixes the stitch order that done masks refer to. */
  chart: Uint8Array;
}

type PatternReference = Pick<Pattern, 'id' | 'chartChecksum' | 'sourceChecksum'>;

/** The immutable files of each pattern. They are written before the pattern's record, which holds their checksums. */
export class ChartStore {
  constructor(
    private readonly files: FileStore,
    private readonly crypto: Crypto,
  ) {}

  async writeFiles(patternId: string, { source, chart }: PatternFiles): Promise<void> {
    await this.files.write(`${getPatternDirectory(patternId)}/chart`, chart);
    await this.files.write(`${getPatternDirectory(patternId)}/source`, source);
  }

  /** Rejects with a `StorageError` if a file is missing or damaged. */
  async readFiles(pattern: PatternReference): Promise<PatternFiles> {
    return {
      chart: await this.readVerified(pattern.id, 'chart', pattern.chartChecksum),
      source: await this.readVerified(pattern.id, 'source', pattern.sourceChecksum),
    };
  }

  /** Rejects with a `StorageError` if the chart file is missing or damaged. */
  async readChart(pattern: PatternReference): Promise<Chart> {
    return decodeChart(await this.readVerified(pattern.id, 'chart', pattern.chartChecksum));
  }

  delete(patternId: string): Promise<void> {
    return this.files.delete(getPatternDirectory(patternId));
  }

  private async readVerified(
    patternId: string,
    name: keyof PatternFiles,
    checksum: string,
  ): Promise<Uint8Array> {
    const path = `${getPatternDirectory(patternId)}/${name}`;
    const bytes = await this.files.read(path);
    if (!bytes) throw new StorageError('missing', `No file at path=${path}`);
    if ((await this.crypto.computeSha256(bytes)) !== checksum) {
      throw new StorageError('damaged', `The file at path=${path} does not have checksum=${checksum}`);
    }
    return bytes;
  }
}
