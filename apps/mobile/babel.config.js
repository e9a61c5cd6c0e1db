// marked joins its regular expressions by their source text. React Native's preset rewrites each
// one alone, which breaks the joins, so marked gets only the transforms that it needs. One is block
// scoping: Hermes would give all the closures of a loop the same `let`.
const isMarked = (path = '') => /node_modules[\\/]marked[\\/]/.test(path)

module.exports = {
  overrides: [
    {
      include: isMarked,
      plugins: [
        '@babel/plugin-transform-block-scoping',
        '@babel/plugin-transform-modules-commonjs',
      ],
    },
    {
      exclude: isMarked,
      presets: ['module:@react-native/babel-preset'],
      plugins: ['react-native-worklets/plugin'],
    },
  ],
}
