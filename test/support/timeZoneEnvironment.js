const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the time zone of its `@time-zone` docblock pragma. A test cannot set it
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
