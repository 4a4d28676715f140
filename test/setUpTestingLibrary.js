const { notifyManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// By default react-query notifies components from a timer, which can fire after `act` or `waitFor` has ended.
notifyManager.setScheduler(queueMicrotask);

// React Navigation sets private state from a 32 ms timer after each tab change, which no test can await.
const logError = console.error;
console.error = (...parameters) => {
  const [format, componentName] = parameters;
  if (componentName === 'BottomTabView' && String(format).includes('not wrapped in act')) return;
  logError(...parameters);
};
