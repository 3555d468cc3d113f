// The toast library depends on these icons. Linked, they would put all their fonts into the iOS app.
module.exports = {
  dependencies: { 'react-native-vector-icons': { platforms: { android: null, ios: null } } },
};
