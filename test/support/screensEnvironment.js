const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    // Expo swaps these for ones that need a phone; screensSetup.js puts Node's back.
    this.global.nodeNetworking = { fetch, TextDecoder, URL, URLSearchParams };
  }
};
