const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Chains both resolvers, since Jest accepts only one. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (workletRequest, workletOptions) =>
      resolveReactNative(workletRequest, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
