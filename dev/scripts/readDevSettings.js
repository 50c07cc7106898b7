const path = require('node:path');

/** The settings of `npm run dev`, with the defaults for unset environment variables. */
function readDevSettings(environment = process.env) {
  return {
    databaseUrl: environment.DATABASE_URL || 'postgresql:///slotline_dev',
    mediaDirectory: environment.SLOTLINE_MEDIA_DIRECTORY || path.join(__dirname, '../.media'),
    apiPort: Number(environment.SLOTLINE_API_PORT || 8000),
    proxyPort: Number(environment.SLOTLINE_PROXY_PORT || 8080),
    metroPort: Number(environment.SLOTLINE_METRO_PORT || 8081),
    isLoopbackOnly: Boolean(environment.SLOTLINE_LOOPBACK_ONLY),
  };
}

module.exports = { readDevSettings };
