import { z } from 'zod';

import { formatCount, parseDecimal } from './text';

interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

/** In an integer field, `1,000`, `1.000` and `1 000` are all a thousand. */
function parseInteger(text: string): number | null {
  const trimmed = text.trim();
  const value = parseDecimal(/^\d{1,3}([.,\s]\d{3})+$/.test(trimmed) ? trimmed.replace(/\D/g, '') : trimmed);
  return Number.isInteger(value) ? value : null;
}

/** The schema of a form field that takes a typed number within a range. */
export function createNumberField({ min, max, isInteger = false }: NumberRange): z.ZodType<number, string> {
  const message = `Enter a ${isInteger ? 'whole ' : ''}number from ${min} to ${formatCount(max)}`;
  return z.string().transform((text, context) => {
    const value = isInteger ? parseInteger(text) : parseDecimal(text);
    if (value !== null && value >= min && value <= max) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}
