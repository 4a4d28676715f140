import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow, FormTextField, Text } from '@/components/common';
import { DEFAULT_FABRIC_COUNT, FABRIC_KIND_NAMES } from '@/domain/fabric';
import { FABRIC_KINDS, putRecord } from '@/domain/records';
import { createFabricFormSchema, describeFabric, formatFabricLength } from '@/domain/supplies';
import { parseDecimal } from '@/domain/text';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

import { formStyles, PREVIEW_SIZE, SupplyForm } from './SupplyForm';
import { useEditedRecord } from './useEditedRecord';
import { useFormExit } from './useFormExit';
import { FabricSwatch } from '../Swatches';
import { useSupplyChanges } from '../useSupplyChanges';

export function FabricFormScreen({ route }: RootScreenProps<'FabricForm'>) {
  const { saveChanges } = useSupplyChanges();
  const unit = useAppSelector((state) => state.settings.unit);
  const { record: fabric, isReadOnly, buildRecord } = useEditedRecord('fabrics', route.params?.fabricId);
  const schema = useMemo(() => createFabricFormSchema(unit, fabric), [fabric, unit]);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      kind: fabric?.kind ?? 'aida',
      count: String(fabric?.count ?? DEFAULT_FABRIC_COUNT),
      color: fabric?.color ?? '',
      width: fabric ? formatFabricLength(fabric.widthCm, unit) : '',
      height: fabric ? formatFabricLength(fabric.heightCm, unit) : '',
      quantity: String(fabric?.quantity ?? 1),
      notes: fabric?.notes ?? '',
    },
  });
  const exit = useFormExit(formState.isDirty);
  const [kind, countText, color] = useWatch({ control, name: ['kind', 'count', 'color'] });
  const count = parseDecimal(countText);

  const saveFabric = handleSubmit(async (fields) => {
    const isSaved = await saveChanges(
      () => [putRecord('fabrics', buildRecord(fields))],
      `${describeFabric(fields)} ${fabric ? 'saved' : 'added'}`,
    );
    if (isSaved) exit.closeForm();
  });

  const fieldProps = { control, editable: !isReadOnly };
  const countProps = { ...fieldProps, keyboardType: 'number-pad', style: formStyles.column } as const;
  const lengthProps = { ...countProps, keyboardType: 'decimal-pad', suffix: unit } as const;
  return (
    <SupplyForm
      collection="fabrics"
      editedItem={fabric && { id: fabric.id, title: describeFabric(fabric) }}
      preview={{
        picture: <FabricSwatch colorName={color} size={PREVIEW_SIZE} />,
        title: count ? describeFabric({ kind, count }) : FABRIC_KIND_NAMES[kind],
        subtitle: color.trim(),
      }}
      isReadOnly={isReadOnly}
      isSubmitting={formState.isSubmitting}
      exit={exit}
      onSubmit={saveFabric}
    >
      {!isReadOnly && (
        <View style={formStyles.group}>
          <Text variant="label">Kind</Text>
          <ChipRow>
            {FABRIC_KINDS.map((option) => (
              <Chip
                key={option}
                label={FABRIC_KIND_NAMES[option]}
                isSelected={option === kind}
                onPress={() => setValue('kind', option, { shouldDirty: true })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View style={formStyles.row}>
        <FormTextField {...countProps} name="count" label="Count" selectTextOnFocus />
        <FormTextField {...countProps} name="quantity" label="Pieces" selectTextOnFocus />
      </View>
      <View style={formStyles.row}>
        <FormTextField {...lengthProps} name="width" label="Width" />
        <FormTextField {...lengthProps} name="height" label="Height" />
      </View>
      <FormTextField {...fieldProps} name="color" label="Colour" placeholder="White, ecru, navy…" />
      <FormTextField
        {...fieldProps}
        name="notes"
        label="Notes"
        placeholder="Maker, plans for it…"
        multiline
      />
    </SupplyForm>
  );
}
