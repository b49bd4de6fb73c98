/** Tests that drive Chromium. They need `npm run export:preview` first. */
module.exports = {
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  testTimeout: 180_000,
  transformIgnorePatterns: ['/node_modules/(?!(expo|@exodus/bytes)/)'],
};
