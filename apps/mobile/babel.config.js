// marked joins its regular expressions by their source text. React Native's preset rewrites each
// one alone, which breaks the joins, so marked is left as it is. Hermes reads it that way.
const isMarked = (path = '') => /node_modules[\\/]marked[\\/]/.test(path)

module.exports = {
  overrides: [
    { include: isMarked, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    {
      exclude: isMarked,
      presets: ['module:@react-native/babel-preset'],
      plugins: ['react-native-worklets/plugin'],
    },
  ],
}
