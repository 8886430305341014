import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const NAME = 'colorAccent';

/** Colours Android's date and time dialogs and its text cursor, which are teal by default. */
const withAndroidAccent: ConfigPlugin<{ light: string; dark: string }> = (config, colours) => {
  const { Colors, Styles } = AndroidConfig;

  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: NAME, value: colours.light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: NAME, value: colours.dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: NAME,
      value: `@color/${NAME}`,
    });
    return mod;
  });
};

export default withAndroidAccent;
