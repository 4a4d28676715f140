export { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export { FocusedStatusBar } from './FocusedStatusBar';
export { FormScreen, Screen, ScrollScreen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { StackHeader } from './StackHeader';
export { TabBar } from './TabBar';
export { useBottomInset } from './useBottomInset';
export { useColumnCount } from './useColumnCount';
export { useDiscardGuard } from './useDiscardGuard';
export { useNavigationTheme } from './useNavigationTheme';
export { useToastClearance } from './useToastClearance';
