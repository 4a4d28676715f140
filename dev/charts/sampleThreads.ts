import type { ChartDetails, ThreadDraft } from '@/domain/pattern';

export const DEFAULT_DETAILS: Omit<ChartDetails, 'threads'> = {
  title: 'Sampler',
  author: null,
  copyright: null,
  notes: null,
  fabricCount: 14,
  clothRgb: '#FFFFFF',
};

export function createThreadDraft(code: string, name: string, rgb: string): ThreadDraft {
  return { brand: 'DMC', code, name, rgb, strands: 2, backstitchStrands: 1, blendParts: [] };
}
