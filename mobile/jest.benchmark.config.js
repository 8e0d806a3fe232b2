const { projects, testTimeout } = require('./jest.config')

module.exports = {
  projects: projects.map((project) => ({ ...project, testMatch: ['**/*.benchmark.js'] })),
  testTimeout,
}
