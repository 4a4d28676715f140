import { useState } from 'react';
import { StyleSheet, View, type KeyboardTypeOptions } from 'react-native';

import { SPACING } from '@/constants/theme';

import { DialogFrame, type DialogText } from './DialogFrame';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { MenuRow } from '../common/Menu';
import { TextField } from '../common/TextField';

export interface AlertOptions extends DialogText {
  closeLabel?: string;
}

export interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogAction<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ChooseOptions<Value> extends DialogText {
  actions: readonly DialogAction<Value>[];
}

export interface PromptOptions extends DialogText {
  label: string;
  confirmLabel: string;
  initialValue?: string;
  keyboardType?: KeyboardTypeOptions;
  /** Receives the trimmed text and returns an error message, or `undefined` if the text is valid. */
  validate?: (text: string) => string | undefined;
}

interface DialogProps<Options, Result> {
  options: Options;
  onResolve: (result: Result) => void;
}

export function AlertDialog({ options, onResolve }: DialogProps<AlertOptions, void>) {
  const closeDialog = () => onResolve();
  return (
    <DialogFrame title={options.title} message={options.message} onDismiss={closeDialog}>
      <Button label={options.closeLabel ?? 'OK'} onPress={closeDialog} />
    </DialogFrame>
  );
}

export function ConfirmDialog({ options, onResolve }: DialogProps<ConfirmOptions, boolean>) {
  const cancelDialog = () => onResolve(false);
  return (
    <DialogFrame title={options.title} message={options.message} onDismiss={cancelDialog}>
      <View style={styles.buttons}>
        <Button
          label={options.confirmLabel}
          variant={options.isDestructive ? 'danger' : 'primary'}
          onPress={() => onResolve(true)}
        />
        <Button label={options.cancelLabel ?? 'Cancel'} variant="secondary" onPress={cancelDialog} />
      </View>
    </DialogFrame>
  );
}

export function ChooseDialog<Value>({ options, onResolve }: DialogProps<ChooseOptions<Value>, Value | null>) {
  const cancelDialog = () => onResolve(null);
  return (
    <DialogFrame title={options.title} message={options.message} placement="bottom" onDismiss={cancelDialog}>
      <View style={styles.actions}>
        {options.actions.map((action, index) => (
          <MenuRow
            key={index}
            title={action.label}
            icon={action.icon}
            isDanger={action.isDestructive}
            trailing={null}
            onPress={() => onResolve(action.value)}
          />
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={cancelDialog} />
    </DialogFrame>
  );
}

export function PromptDialog({ options, onResolve }: DialogProps<PromptOptions, string | null>) {
  const { initialValue = '' } = options;
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = options.validate?.(text.trim());
  const cancelDialog = () => onResolve(null);
  const submitText = () => {
    setHasSubmitted(true);
    if (!error) onResolve(text.trim());
  };
  return (
    <DialogFrame
      title={options.title}
      message={options.message}
      isBackdropDismissible={text === initialValue}
      onDismiss={cancelDialog}
    >
      <TextField
        label={options.label}
        value={text}
        onChangeText={setText}
        error={hasSubmitted ? error : undefined}
        keyboardType={options.keyboardType}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
      />
      <View style={styles.inlineButtons}>
        <Button label="Cancel" variant="secondary" onPress={cancelDialog} style={styles.inlineButton} />
        <Button label={options.confirmLabel} onPress={submitText} style={styles.inlineButton} />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
  inlineButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  inlineButton: { flexGrow: 1, minWidth: '45%' },
  actions: { marginVertical: -SPACING.sm },
});
