const resolveWorklets = require('react-native-worklets/jest/resolver');

// Their CommonJS builds hide worklets from Babel, so take the source, as Metro does.
const FROM_SOURCE = /^(react-native-gesture-handler|@gorhom\/bottom-sheet)/;
const packageFilter = manifest => ({...manifest, main: manifest['react-native']});

module.exports = (request, options) =>
  resolveWorklets(request, FROM_SOURCE.test(request) ? {...options, packageFilter} : options);
