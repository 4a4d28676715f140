import { createContext, Fragment, useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  AlertDialog,
  ChooseDialog,
  ConfirmDialog,
  PromptDialog,
  type AlertOptions,
  type ChooseOptions,
  type ConfirmOptions,
  type PromptOptions,
} from './dialogs';

export type { DialogAction } from './dialogs';

/** Each promise resolves when its dialog closes. A dismissal resolves to `false` or `null`. */
export interface DialogApi {
  alert: (options: AlertOptions) => Promise<void>;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  choose: <const Value>(options: ChooseOptions<Value>) => Promise<Value | null>;
  prompt: (options: PromptOptions) => Promise<string | null>;
}

interface QueuedDialog {
  id: number;
  element: ReactNode;
}

const DialogContext = createContext<DialogApi | null>(null);

export function useDialog(): DialogApi {
  const dialog = useContext(DialogContext);
  if (!dialog) throw new Error('useDialog requires a UiProvider ancestor.');
  return dialog;
}

/** Shows one dialog at a time, in request order. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const nextIdRef = useRef(0);

  const api = useMemo<DialogApi>(() => {
    function enqueueDialog<Result>(renderDialog: (onResolve: (result: Result) => void) => ReactNode) {
      return new Promise<Result>((resolve) => {
        const id = nextIdRef.current++;
        const element = renderDialog((result) => {
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.id !== id));
          resolve(result);
        });
        Keyboard.dismiss();
        setQueue((dialogs) => [...dialogs, { id, element }]);
      });
    }
    return {
      alert: (options) =>
        enqueueDialog<void>((onResolve) => <AlertDialog options={options} onResolve={onResolve} />),
      confirm: (options) =>
        enqueueDialog((onResolve) => <ConfirmDialog options={options} onResolve={onResolve} />),
      choose: (options) =>
        enqueueDialog((onResolve) => <ChooseDialog options={options} onResolve={onResolve} />),
      prompt: (options) =>
        enqueueDialog((onResolve) => <PromptDialog options={options} onResolve={onResolve} />),
    };
  }, []);

  const visibleDialog = queue.at(0);
  return (
    <DialogContext value={api}>
      <View aria-hidden={visibleDialog !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {visibleDialog && <Fragment key={visibleDialog.id}>{visibleDialog.element}</Fragment>}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
