const { defineConfig } = require('@playwright/test')
const { createConfig } = require('./support/environment')

module.exports = defineConfig({
  ...createConfig({ name: 'e2e', hasSeedData: false }),
  testDir: 'flows',
})
