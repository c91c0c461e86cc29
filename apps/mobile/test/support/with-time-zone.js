/**
 * Adds the global `setTimeZone(name)`, and starts every test in UTC. A test cannot do this itself, because its
 * `process.env` is a copy that Node does not watch.
 */
module.exports = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      process.env.TZ = 'UTC';
      this.global.setTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }

    handleTestEvent({ name }) {
      if (name === 'test_start') process.env.TZ = 'UTC';
    }
  };
