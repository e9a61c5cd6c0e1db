// The preview and the tests compile the app exactly as the phone does.
module.exports = require('./apps/mobile/babel.config')
