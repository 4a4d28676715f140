import { useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FormTextField, TextField } from '@/components/common';
import { getThreadKey, normalizeThreadIdentity, type ThreadIdentity } from '@/domain/pattern';
import {
  DMC_BRAND,
  fillThreadDetails,
  findDmcColor,
  findTypedDmcColor,
  type DmcColor,
  type ThreadInput,
  type ThreadOutput,
} from '@/domain/supplies';

import { ColorSheet } from './ColorSheet';
import { DmcSuggestions } from './DmcSuggestions';
import { formStyles } from './SupplyForm';

interface ThreadFieldsProps {
  form: UseFormReturn<ThreadInput, unknown, ThreadOutput>;
  isReadOnly: boolean;
}

export function ThreadFields({ form: { control, getValues, setValue }, isReadOnly }: ThreadFieldsProps) {
  const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);
  const [brand, code, name, rgb] = useWatch({ control, name: ['brand', 'code', 'name', 'rgb'] });
  const isListed = findTypedDmcColor({ brand, code }) !== undefined;
  // A whole name such as "Coral" is also the start of others, so it still gets suggestions.
  const isListedCode = findDmcColor(getThreadKey({ brand, code })) !== undefined;
  const isDmc = normalizeThreadIdentity({ brand, code }).brand === DMC_BRAND;
  const fieldProps = { control, editable: !isReadOnly };

  function setDetails(details: Pick<ThreadInput, 'name' | 'rgb'>): void {
    setValue('name', details.name, { shouldDirty: true });
    setValue('rgb', details.rgb, { shouldDirty: true });
  }

  function fillDetails(typed: Partial<ThreadIdentity>): void {
    const previous = getValues();
    setDetails(fillThreadDetails(previous, { ...previous, ...typed }));
  }

  function selectSuggestion(color: DmcColor): void {
    setValue('code', color.code, { shouldDirty: true, shouldValidate: true });
    setDetails(color);
  }

  return (
    <>
      <View style={formStyles.row}>
        <IdentityField {...fieldProps} name="brand" label="Brand" onChange={fillDetails} />
        <IdentityField {...fieldProps} name="code" label="Number" onChange={fillDetails} />
      </View>
      {isDmc && !isListedCode && !isReadOnly && (
        <DmcSuggestions query={code || name} onSelect={selectSuggestion} />
      )}
      <FormTextField {...fieldProps} name="name" label="Name" autoCapitalize="words" />
      {!isListed && code.trim() !== '' && !isReadOnly && (
        <Button
          isSmall
          variant="secondary"
          icon="color-palette-outline"
          label={rgb ? 'Change the colour' : 'Choose a colour'}
          onPress={() => setIsColorSheetOpen(true)}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="skeinsOwned"
        label="Skeins"
        hint="Count a started skein as a half: 1.5"
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <FormTextField {...fieldProps} name="notes" label="Notes" placeholder="Box, dye lot…" multiline />
      <ColorSheet
        isOpen={isColorSheetOpen}
        rgb={rgb}
        onClose={() => setIsColorSheetOpen(false)}
        onSelect={(selectedRgb) => {
          setValue('rgb', selectedRgb, { shouldDirty: true });
          setIsColorSheetOpen(false);
        }}
      />
    </>
  );
}

interface IdentityFieldProps {
  control: ThreadFieldsProps['form']['control'];
  name: keyof ThreadIdentity;
  label: string;
  editable: boolean;
  /** Called before the form's value changes. */
  onChange: (typed: Partial<ThreadIdentity>) => void;
}

function IdentityField({ control, name, onChange, ...fieldProps }: IdentityFieldProps) {
  const {
    field: { ref, value, onBlur, onChange: setFieldValue },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      placeholder={name === 'code' ? '310 or Black' : undefined}
      autoCorrect={false}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange({ [name]: text });
        setFieldValue(text);
      }}
      style={formStyles.column}
    />
  );
}
