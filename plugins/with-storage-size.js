const { withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB unless this property says otherwise.
const KEY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = '256';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: MEGABYTES }] };
  });
