import { MAX_CHART_SIDE, MAX_FILE_BYTES, MAX_STITCH_COUNT, MAX_THREAD_COUNT } from '@/constants/limits';
import { formatCount, formatQuantity } from '@/domain/text';
import type { Omission, OmissionReason } from '@/formats';

import type { ImportFailure } from './importFlow';

export interface FailureMessage {
  title: string;
  cause: string;
  advice: string;
  /** Whether another attempt with the same file can succeed. */
  isRetryable?: boolean;
}

const UNREADABLE_TITLE = 'This file could not be read (format/version)';
const TOO_LARGE_TITLE = 'This chart is too large';
const ASK_FOR_COPY = 'Ask the designer for an OXS or XSD copy of the chart.';
const DOWNLOAD_AGAIN = 'Download or save the file again, then import the new copy.';
const SPLIT_CHART = 'Ask the designer for the chart in smaller sections, and import each as its own project.';

function describeUnreadable(cause: string, advice: string): FailureMessage {
  return { title: UNREADABLE_TITLE, cause, advice };
}

export const FAILURE_MESSAGES: Record<ImportFailure, FailureMessage> = {
  'unsupported-extension': describeUnreadable(
    'Crosslet opens files whose names end in .oxs, .xsd or .cstx.',
    'Unzip a ZIP first. For a PDF or a picture, ask the designer for an OXS or XSD copy.',
  ),
  empty: describeUnreadable('The file is empty.', DOWNLOAD_AGAIN),
  'cut-short': describeUnreadable('The file is cut short, so part of the chart is missing.', DOWNLOAD_AGAIN),
  corrupt: describeUnreadable('The file is damaged.', DOWNLOAD_AGAIN),
  'xml-schema': describeUnreadable(
    'This is an XML Schema. It shares the .xsd ending with Pattern Maker charts, but holds no stitches.',
    'Choose the chart that came from your designer or design program.',
  ),
  pdf: describeUnreadable(
    'This is a PDF, which holds a picture of a chart rather than its stitches.',
    ASK_FOR_COPY,
  ),
  'other-xml': describeUnreadable(
    'This is a document from another kind of program, not a chart.',
    'In your design program, export the chart as OXS.',
  ),
  'encrypted-cstx': describeUnreadable(
    'This CSTX file is locked to the app that it was made for.',
    ASK_FOR_COPY,
  ),
  'unsupported-version': describeUnreadable(
    'The file was saved by a version of its design program that Crosslet does not know.',
    'Export the chart as OXS, or ask the designer for an OXS copy.',
  ),
  'unknown-format': describeUnreadable(
    'What is inside the file is not an OXS or XSD chart.',
    'Download the file again, or ask the designer for an OXS or XSD copy.',
  ),
  'no-stitches': describeUnreadable(
    'This chart has no stitches.',
    'Check that this is the finished chart, not a blank template or a palette.',
  ),
  'file-too-large': {
    title: 'This file is too large',
    cause: `Crosslet opens files of up to ${MAX_FILE_BYTES / 2 ** 20} MB.`,
    advice: SPLIT_CHART,
  },
  'chart-too-large': {
    title: TOO_LARGE_TITLE,
    cause: `Crosslet opens charts of up to ${MAX_CHART_SIDE} × ${MAX_CHART_SIDE} stitches.`,
    advice: SPLIT_CHART,
  },
  'too-many-stitches': {
    title: TOO_LARGE_TITLE,
    cause: `Crosslet opens charts of up to ${formatCount(MAX_STITCH_COUNT)} stitches.`,
    advice: SPLIT_CHART,
  },
  'too-many-threads': {
    title: 'This chart has too many colours',
    cause: `Crosslet opens charts of up to ${formatCount(MAX_THREAD_COUNT)} threads.`,
    advice: 'Reduce the colours in your design program, or ask the designer for a version with fewer.',
  },
  'access-denied': {
    title: 'Crosslet could not open this file',
    cause: 'Access to the file was denied, or it is no longer there.',
    advice: 'Save a copy to this device, for example in Files or Downloads, then choose that copy.',
    isRetryable: true,
  },
  'save-failed': {
    title: 'This chart could not be saved',
    cause: 'This device may be out of space. Nothing was imported.',
    advice: 'Free up some space, then try again.',
    isRetryable: true,
  },
  unexpected: {
    title: UNREADABLE_TITLE,
    cause: 'Something went wrong while reading the chart. Nothing was imported.',
    advice: 'Close other apps to free some memory, then try again.',
    isRetryable: true,
  },
};

const OMISSION_REASONS: Record<OmissionReason, string> = {
  'invalid-coordinate': 'Outside the chart, or with no position',
  'unknown-type': 'Of a kind that Crosslet does not know',
  'unknown-thread': 'In a thread that the chart does not list',
};

export function describeOmission({ reason, count }: Omission): { amount: string; reason: string } {
  return { amount: formatQuantity(count, 'stitch', 'stitches'), reason: OMISSION_REASONS[reason] };
}

export function getOmissionsTitle(omissions: readonly Omission[]): string {
  const totalCount = omissions.reduce((sum, omission) => sum + omission.count, 0);
  return `${formatQuantity(totalCount, 'stitch was', 'stitches were')} left out`;
}
