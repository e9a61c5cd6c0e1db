const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const repository = path.resolve(__dirname, '../..')

module.exports = mergeConfig(getDefaultConfig(repository), {
  projectRoot: repository,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    assetExts: ['css', 'jpg', 'png'],
    blockList: [/\/\.demo\//, /\/ios\/Pods\//],
    resolveRequest(context, name, platform) {
      const webName = name === 'react-native' ? 'react-native-web' : name
      return context.resolveRequest({ ...context, preferNativePlatform: false }, webName, platform)
    },
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    publicPath: '/assets/?unstable_path=.',
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
})
