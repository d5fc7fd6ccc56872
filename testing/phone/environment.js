const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const compileStyles = require('./compile-styles');

/** Hands in what cannot load inside Jest's sandbox: ES modules, WebAssembly and the style compiler. */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.platform = config.projectConfig.haste.defaultPlatform;
  }

  async setup() {
    await super.setup();
    const [yoga, fontkit, styles] = await Promise.all([
      import('yoga-layout'),
      import('fontkit'),
      compileStyles(this.platform),
    ]);
    this.global.phoneTools = { yoga, fontkit, styles };
  }
};
