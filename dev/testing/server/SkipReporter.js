/** Jest's summary counts the skipped tests but does not give the reason. */
module.exports = class SkipReporter {
  onRunComplete(_contexts, {numPendingTests}) {
    if (numPendingTests > 0 && !process.env.DATABASE_URL) {
      console.log('PostgreSQL tests are skipped: DATABASE_URL is not set.');
    }
  }
};
