const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// React Navigation sets private state from a 32 ms timer after each tab change, which no test can await.
const logError = console.error;
console.error = (...parameters) => {
  const [format, componentName] = parameters;
  if (componentName === 'BottomTabView' && String(format).includes('not wrapped in act')) return;
  logError(...parameters);
};
