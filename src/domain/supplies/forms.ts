import { z } from 'zod';

import { formatLength, fromInches, toInches, type LengthUnit } from '../fabric';
import { createNumberField } from '../numberField';
import { getThreadKey, rgbSchema, type ThreadIdentity } from '../pattern';
import { FABRIC_KINDS, MAX_FABRIC_COUNT, MAX_SKEIN_COUNT, MIN_FABRIC_COUNT, type Fabric } from '../records';
import { findDmcColor, resolveThreadIdentity, type DmcColor } from './dmcColors';
import { SKEIN_STEP } from './stock';

const MAX_TEXT_LENGTH = 100;
const MAX_NOTES_LENGTH = 2000;
const MAX_GRAMS = 10_000;

const DECIMALS_BY_FRACTION: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

/** `1½` and `1 1/2` give `1.5`. */
function replaceFraction(text: string): string {
  return text
    .replace(/\b1\/4/, '¼')
    .replace(/\b1\/2/, '½')
    .replace(/\b3\/4/, '¾')
    .replace(/\s?([¼½¾])\s*$/, (_match, fraction: string) => DECIMALS_BY_FRACTION[fraction]);
}

function createDecimalField(min: number, max: number): z.ZodType<number, string> {
  return z.string().transform(replaceFraction).pipe(createNumberField({ min, max }));
}

function createTextField(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** Gives `value` for `text`, without validation, and parses any other text with `field`. */
function overrideField<Value>(
  field: z.ZodType<number, string>,
  text: string,
  value: Value,
): z.ZodType<number | Value, string> {
  return z.string().transform((typedText, context) => {
    if (typedText.trim() === text) return value;
    const result = field.safeParse(typedText);
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message: result.error.issues[0].message });
    return z.NEVER;
  });
}

const textField = createTextField(MAX_TEXT_LENGTH);
const notesField = createTextField(MAX_NOTES_LENGTH).transform((notes) => notes || null);
const quantityField = createNumberField({ min: 0, max: 999, isInteger: true });

export const skeinsField = createDecimalField(0, MAX_SKEIN_COUNT).refine(
  (skeinCount) => skeinCount % SKEIN_STEP === 0,
  'Use whole or half skeins, such as 1 or 1.5',
);

export const threadFormSchema = z
  .object({
    brand: textField,
    code: textField.refine(
      (code) => resolveThreadIdentity({ brand: '', code }).code !== '',
      'Enter the number on the label',
    ),
    name: textField,
    rgb: rgbSchema.nullable(),
    skeinsOwned: skeinsField,
    notes: notesField,
  })
  .transform((fields) => ({ ...fields, ...resolveThreadIdentity(fields) }));

export type ThreadInput = z.input<typeof threadFormSchema>;
export type ThreadOutput = z.output<typeof threadFormSchema>;

export function findTypedDmcColor(typed: ThreadIdentity): DmcColor | undefined {
  return findDmcColor(getThreadKey(resolveThreadIdentity(typed)));
}

/** Returns the name and color for the brand and code of `next`. A name that the user typed is kept. */
export function fillThreadDetails(
  previous: ThreadInput,
  next: ThreadIdentity,
): Pick<ThreadInput, 'name' | 'rgb'> {
  const previousColor = findTypedDmcColor(previous);
  const color = findTypedDmcColor(next);
  if (color === previousColor) return { name: previous.name, rgb: previous.rgb };
  const isNameFilled = previous.name === '' || previous.name === previousColor?.name;
  return {
    name: isNameFilled ? (color?.name ?? '') : previous.name,
    rgb: color?.rgb ?? (previous.rgb === previousColor?.rgb ? null : previous.rgb),
  };
}

const MAX_FABRIC_LENGTHS: Record<LengthUnit, number> = { in: 400, cm: 1000 };

export function formatFabricLength(centimeters: number, unit: LengthUnit): string {
  return formatLength(toInches(centimeters, 'cm'), unit);
}

/** Typed in `unit`, parsed to centimeters. Unchanged text gives `storedCentimeters`, which rounding would alter. */
function createLengthField(unit: LengthUnit, storedCentimeters?: number): z.ZodType<number, string> {
  const field = createDecimalField(1, MAX_FABRIC_LENGTHS[unit]).transform((length) =>
    unit === 'cm' ? length : fromInches(length, 'cm'),
  );
  if (storedCentimeters === undefined) return field;
  return overrideField(field, formatFabricLength(storedCentimeters, unit), storedCentimeters);
}

export function createFabricFormSchema(unit: LengthUnit, stored?: Pick<Fabric, 'widthCm' | 'heightCm'>) {
  return z
    .object({
      kind: z.enum(FABRIC_KINDS),
      count: createNumberField({ min: MIN_FABRIC_COUNT, max: MAX_FABRIC_COUNT, isInteger: true }),
      color: textField,
      width: createLengthField(unit, stored?.widthCm),
      height: createLengthField(unit, stored?.heightCm),
      quantity: quantityField,
      notes: notesField,
    })
    .transform(({ width, height, ...fields }) => ({ ...fields, widthCm: width, heightCm: height }));
}

export const beadFormSchema = z.object({
  brand: textField,
  code: textField.min(1, 'Enter the number on the pack, or a name of your own'),
  color: textField,
  size: textField,
  packs: overrideField(quantityField, '', 0),
  quantityGrams: overrideField(createDecimalField(0, MAX_GRAMS), '', null),
  notes: notesField,
});
