const { TestEnvironment } = require('jest-environment-node');
const withTimeZone = require('./with-time-zone');

module.exports = withTimeZone(TestEnvironment);
