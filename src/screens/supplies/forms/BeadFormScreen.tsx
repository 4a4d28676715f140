import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/common';
import { putRecord } from '@/domain/records';
import { beadFormSchema, describeIdentity, joinDetails } from '@/domain/supplies';
import type { RootScreenProps } from '@/navigation/routes';

import { formStyles, PREVIEW_SIZE, SupplyForm } from './SupplyForm';
import { useEditedRecord } from './useEditedRecord';
import { useFormExit } from './useFormExit';
import { BeadSwatch } from '../Swatches';
import { useSupplyChanges } from '../useSupplyChanges';

export function BeadFormScreen({ route }: RootScreenProps<'BeadForm'>) {
  const { saveChanges } = useSupplyChanges();
  const { record: bead, isReadOnly, buildRecord } = useEditedRecord('beads', route.params?.beadId);
  const initial = bead ?? route.params;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(beadFormSchema),
    defaultValues: {
      brand: initial?.brand ?? '',
      code: initial?.code ?? '',
      color: initial?.color ?? '',
      size: bead?.size ?? '',
      packs: String(bead?.packs ?? 1),
      quantityGrams: String(bead?.quantityGrams ?? ''),
      notes: bead?.notes ?? '',
    },
  });
  const exit = useFormExit(formState.isDirty);
  const [brand, code, color, size] = useWatch({ control, name: ['brand', 'code', 'color', 'size'] });

  const saveBead = handleSubmit(async (fields) => {
    const isSaved = await saveChanges(
      () => [putRecord('beads', buildRecord(fields))],
      `${describeIdentity(fields)} ${bead ? 'saved' : 'added'}`,
    );
    if (isSaved) exit.closeForm();
  });

  const fieldProps = { control, editable: !isReadOnly };
  const columnProps = { ...fieldProps, autoCorrect: false, style: formStyles.column };
  return (
    <SupplyForm
      collection="beads"
      editedItem={bead && { id: bead.id, title: describeIdentity(bead) }}
      preview={{
        picture: <BeadSwatch colorName={color} size={PREVIEW_SIZE} />,
        title: describeIdentity({ brand, code }) || 'New beads',
        subtitle: joinDetails([color.trim(), size.trim()]),
      }}
      isReadOnly={isReadOnly}
      isSubmitting={formState.isSubmitting}
      exit={exit}
      onSubmit={saveBead}
    >
      <View style={formStyles.row}>
        <FormTextField
          {...columnProps}
          name="brand"
          label="Brand"
          placeholder="Mill Hill"
          autoCapitalize="words"
        />
        <FormTextField {...columnProps} name="code" label="Number" placeholder="02013" />
      </View>
      <View style={formStyles.row}>
        <FormTextField {...columnProps} name="color" label="Colour" placeholder="Red" />
        <FormTextField {...columnProps} name="size" label="Size" placeholder="11/0" />
      </View>
      <View style={formStyles.row}>
        <FormTextField
          {...columnProps}
          name="packs"
          label="Packs"
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          {...columnProps}
          name="quantityGrams"
          label="Weight"
          placeholder="Optional"
          suffix="g"
          keyboardType="decimal-pad"
        />
      </View>
      <FormTextField
        {...fieldProps}
        name="notes"
        label="Notes"
        placeholder="Finish, where they are…"
        multiline
      />
    </SupplyForm>
  );
}
