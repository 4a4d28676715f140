import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { Toast, type ToastOptions } from './Toast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export interface ToastApi {
  /** Replaces the visible toast, if any. */
  show: (options: ToastOptions) => void;
  hide: () => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  const toast = useContext(ToastContext);
  if (!toast) throw new Error('useToast requires a UiProvider ancestor.');
  return toast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const haptics = useHaptics();
  // `show` copies its argument so that showing the same object again restarts the timeout.
  const api = useMemo<ToastApi>(
    () => ({ show: (options) => setToast({ ...options }), hide: () => setToast(null) }),
    [],
  );

  const announceToast = useEffectEvent(({ message, tone }: ToastOptions) => {
    AccessibilityInfo.announceForAccessibility(message);
    if (tone === 'success') haptics.playSuccess();
    if (tone === 'error') haptics.playError();
  });

  useEffect(() => {
    if (!toast) return undefined;
    announceToast(toast);
    const duration = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(api.hide, duration);
    return () => clearTimeout(timeoutId);
  }, [toast, api]);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onHide={api.hide} />}
    </ToastContext>
  );
}
