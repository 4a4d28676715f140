import {
  createContext,
  useCallback,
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

/** Returns the function that removes the clearance again. */
type RegisterClearance = (height: number) => () => void;

const ClearanceContext = createContext<RegisterClearance>(() => () => undefined);

export function useClearanceRegistry(): RegisterClearance {
  return useContext(ClearanceContext);
}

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

  // An object, because a screen can register before the previous screen removes an equal height.
  const [clearance, setClearance] = useState<{ height: number } | null>(null);
  const registerClearance = useCallback<RegisterClearance>((height) => {
    const registration = { height };
    setClearance(registration);
    return () => setClearance((current) => (current === registration ? null : current));
  }, []);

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
      <ClearanceContext value={registerClearance}>{children}</ClearanceContext>
      {toast && (
        <Toast key={toast.message} {...toast} clearanceHeight={clearance?.height} onHide={api.hide} />
      )}
    </ToastContext>
  );
}
