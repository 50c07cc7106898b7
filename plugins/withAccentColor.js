const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

/** Colours Android's date and time dialogs and its text cursor, which are teal by default. */
module.exports = function withAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, createColorMod(light));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(dark));

  return withAndroidStyles(darkConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};
