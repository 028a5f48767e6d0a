const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's cap on Android from 6 MB, which a large library would fill. */
module.exports = (config, { megabytes }) =>
    withGradleProperties(config, (mod) => {
        mod.modResults = [
            ...mod.modResults.filter((item) => item.key !== KEY),
            { type: 'property', key: KEY, value: String(megabytes) },
        ];
        return mod;
    });
