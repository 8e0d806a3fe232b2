const appConfig = require('../../mobile/app.config')

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single', favicon: appConfig.icon },
}
