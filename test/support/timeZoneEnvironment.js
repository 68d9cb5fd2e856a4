const { TestEnvironment } = require('jest-environment-node');

const ORIGINAL_TIME_ZONE = process.env.TZ;

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** Adds a global `setTimeZone`. A test has only a copy of `process.env`, so setting TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(ORIGINAL_TIME_ZONE);
    await super.teardown();
  }
};
