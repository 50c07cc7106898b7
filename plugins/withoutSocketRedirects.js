const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const KOTLIN_STATEMENT =
  '    com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { it.followRedirects(false) }';

/**
 * Android's WebSocket follows a redirect to any host, and a redirect usually keeps the query, which
 * holds the token. JavaScript has no option for it.
 */
module.exports = function withoutSocketRedirects(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENT,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'without-socket-redirects',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
