module.exports = {
  dependencies: {
    // Android draws a tint in place of blur, so it need not build the library.
    '@react-native-community/blur': { platforms: { android: null } },
  },
}
