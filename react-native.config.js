module.exports = {
  dependencies: {
    // iOS shares images through React Native's built-in Share.
    'react-native-share': { platforms: { ios: null } },
  },
};
