// Jest awaits the function that a setup file exports, so tests can create databases synchronously.
module.exports = require('./support/sqlJs').loadSqlJs;
