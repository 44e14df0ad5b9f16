// Metro and Jest use this file. webpack.config.js has the web build's lighter options.
module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
