const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's 6 MB would not do: three generations and two shelves can each hold a 25 MB import. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: '200' }];
    return mod;
  });
};
