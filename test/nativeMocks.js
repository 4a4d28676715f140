// Replaces the native half of UI libraries. Device capabilities are not mocked: tests hand in stand-ins.

jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
);

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders no rows until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 60 }),
  };
});

// The test renderer has no native view tags, so this hook would log a warning for every sheet.
jest.mock('@gorhom/bottom-sheet/src/hooks/useScrollableSetter', () => ({
  useScrollableSetter: () => undefined,
}));

// `Animated` then finishes at once. Otherwise the goal ring renders on timers, outside `act`.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true });

// If `Buffer` exists when @exodus/bytes loads, it mistakes Expo's UTF-8-only TextDecoder for Node's.
// Phones have no `Buffer`, so hiding it selects the code that they run.
const nodeBuffer = global.Buffer;
global.Buffer = undefined;
require('@exodus/bytes/encoding.js');
global.Buffer = nodeBuffer;
