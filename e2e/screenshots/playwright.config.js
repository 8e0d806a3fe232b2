const { defineConfig } = require('@playwright/test')
const { createConfig } = require('../support/environment')

module.exports = defineConfig(createConfig({ name: 'screenshots', hasSeedData: true }))
