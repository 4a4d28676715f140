import { createNumberField } from '../numberField';
import { MAX_FABRIC_COUNT, MIN_FABRIC_COUNT, type FabricPlan } from '../records';
import { parseDecimal } from '../text';
import { formatLength, toInches, type LengthUnit } from './length';

/** The calculator's fields as typed. */
export interface CalculatorInput extends Pick<FabricPlan, 'fabricKind' | 'threadsOver' | 'unit'> {
  stitchesWide: string;
  stitchesHigh: string;
  fabricCount: string;
  /** The margin keeps the unit in which it was typed, so switching `unit` back and forth cannot drift. */
  margin: { text: string; unit: LengthUnit };
}

export type CalculatorErrors = Partial<
  Record<'stitchesWide' | 'stitchesHigh' | 'fabricCount' | 'margin', string>
>;

const stitchesField = createNumberField({ min: 1, max: 5000, isInteger: true });
const fabricCountField = createNumberField({ min: MIN_FABRIC_COUNT, max: MAX_FABRIC_COUNT });
const MARGIN_FIELDS = {
  in: createNumberField({ min: 0, max: 20 }),
  cm: createNumberField({ min: 0, max: 50.8 }),
};

/** The margin's text in the selected unit. */
export function getMarginText({ margin, unit }: CalculatorInput): string {
  const length = parseDecimal(margin.text);
  return margin.unit === unit || length === null
    ? margin.text
    : formatLength(toInches(length, margin.unit), unit);
}

/** `plan` is null while any field has an error. */
export function parseCalculatorInput(input: CalculatorInput): {
  plan: FabricPlan | null;
  errors: CalculatorErrors;
} {
  const wide = stitchesField.safeParse(input.stitchesWide);
  const high = stitchesField.safeParse(input.stitchesHigh);
  const count = fabricCountField.safeParse(input.fabricCount);
  const margin = MARGIN_FIELDS[input.margin.unit].safeParse(input.margin.text);
  if (!wide.success || !high.success || !count.success || !margin.success) {
    const errors = {
      stitchesWide: wide.error?.issues[0].message,
      stitchesHigh: high.error?.issues[0].message,
      fabricCount: count.error?.issues[0].message,
      margin: MARGIN_FIELDS[input.unit].safeParse(getMarginText(input)).error?.issues[0].message,
    };
    return { plan: null, errors };
  }
  const plan = {
    stitchesWide: wide.data,
    stitchesHigh: high.data,
    fabricCount: count.data,
    fabricKind: input.fabricKind,
    threadsOver: input.threadsOver,
    marginInches: toInches(margin.data, input.margin.unit),
    unit: input.unit,
  };
  return { plan, errors: {} };
}
