const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default is 6 MB. Three generations and six rollback slots can each hold 25 MB. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: '256' }];
    return mod;
  });
};
