const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * React Native measures text by its glyphs' advances, but Android 15 wraps it by their bounds and
 * can then hide a last word: https://github.com/react/react-native/issues/53286
 */
module.exports = function withAdvanceBasedText(config) {
  return withAndroidStyles(config, (mod) => {
    const styles = assignStylesValue(mod.modResults, {
      add: true,
      parent: TEXT_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    mod.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_STYLE.name}`,
    });
    return mod;
  });
};
