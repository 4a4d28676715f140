/** Has daylight saving time, which exposes date arithmetic that assumes 24-hour days. */
const DEFAULT_TIME_ZONE = 'Europe/London';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Extends `Environment` with the global `setTimeZone(name)`, and restores the default after each test.
 * A test cannot set TZ itself, because its `process.env` is a copy.
 */
module.exports = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      setTimeZone(DEFAULT_TIME_ZONE);
      this.global.setTimeZone = setTimeZone;
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
    }
  };
