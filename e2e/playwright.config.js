const { defineConfig } = require('@playwright/test')
const { createConfig } = require('./support/environment')

module.exports = defineConfig({
  ...createConfig({ name: 'e2e', apiPort: 8100, hasSeedData: false }),
  testDir: 'flows',
})
