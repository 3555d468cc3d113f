// The real one looks for its native module as soon as it is imported.
module.exports = { WebView: require('react-native').View };
