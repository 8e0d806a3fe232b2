const which = require('which')

/** Playwright's launch options for the Chromium at CHROMIUM_PATH, or else on PATH. */
function getLaunchOptions() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
  const executablePath = candidates
    .filter(Boolean)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean)
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH')
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] }
}

module.exports = { getLaunchOptions }
