// The package finds its program through `import.meta`, which Jest's CommonJS lacks. This is the
// same real program, found the same way.
exports.rgPath = require.resolve(`@vscode/ripgrep-${process.platform}-${process.arch}/bin/rg`)
