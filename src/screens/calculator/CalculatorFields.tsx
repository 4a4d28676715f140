import { StyleSheet, View } from 'react-native';

import { Card, SegmentedControl, TextField } from '@/components/common';
import { RADII, SPACING } from '@/constants/theme';
import {
  FABRIC_KIND_NAMES,
  getMarginText,
  LENGTH_UNIT_OPTIONS,
  type CalculatorErrors,
  type CalculatorInput,
} from '@/domain/fabric';

const KIND_OPTIONS = (['aida', 'evenweave', 'linen'] as const).map((value) => ({
  value,
  label: FABRIC_KIND_NAMES[value],
}));

const THREADS_OVER_OPTIONS = [
  { value: 1, label: 'Over one' },
  { value: 2, label: 'Over two' },
] as const;

interface CalculatorFieldsProps {
  input: CalculatorInput;
  errors: CalculatorErrors;
  onChange: (fields: Partial<CalculatorInput>) => void;
}

export function CalculatorFields({ input, errors, onChange }: CalculatorFieldsProps) {
  const marginText = getMarginText(input);
  // An empty field is unfinished rather than wrong.
  const getFieldProps = (name: 'stitchesWide' | 'stitchesHigh' | 'fabricCount') => ({
    value: input[name],
    error: input[name] === '' ? undefined : errors[name],
    onChangeText: (text: string) => onChange({ [name]: text }),
    style: styles.field,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TextField label="Stitches wide" keyboardType="number-pad" {...getFieldProps('stitchesWide')} />
        <TextField label="Stitches high" keyboardType="number-pad" {...getFieldProps('stitchesHigh')} />
      </View>
      <View style={styles.row}>
        <TextField label="Fabric count" keyboardType="decimal-pad" {...getFieldProps('fabricCount')} />
        <TextField
          label="Margin per side"
          keyboardType="decimal-pad"
          suffix={input.unit}
          value={marginText}
          error={marginText === '' ? undefined : errors.margin}
          onChangeText={(text) => onChange({ margin: { text, unit: input.unit } })}
          style={styles.field}
        />
      </View>
      <SegmentedControl
        accessibilityLabel="Fabric"
        options={KIND_OPTIONS}
        value={input.fabricKind}
        onChange={(fabricKind) => onChange({ fabricKind })}
      />
      <SegmentedControl
        accessibilityLabel="Threads per stitch"
        options={THREADS_OVER_OPTIONS}
        value={input.threadsOver}
        onChange={(threadsOver) => onChange({ threadsOver })}
      />
      <SegmentedControl
        accessibilityLabel="Unit"
        options={LENGTH_UNIT_OPTIONS}
        value={input.unit}
        onChange={(unit) => onChange({ unit })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADII.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
