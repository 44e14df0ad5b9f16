const path = require('node:path');
const CompressionPlugin = require('compression-webpack-plugin');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const MiniCssExtractPlugin = require('mini-css-extract-plugin');
const webpack = require('webpack');
const {BaseMapPlugin} = require('./scripts/map/BaseMapPlugin');
const {InjectManifest} = require('workbox-webpack-plugin');

/** These packages publish JSX or worklets that still need compiling. */
const UNCOMPILED_PACKAGES = [
  '@gorhom',
  'react-native-css-interop',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-toast-message',
];
/** Too many to precache, or to compress with Brotli in reasonable time. */
const BASE_MAP_FILES = /^base-map\//;
const COMPRESSIBLE_FILES = /\.(js|css|svg|ttf|json)$/;
/** Workbox's default of 2 MB would leave out the main script. */
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

function createBabelLoader(mode, presets) {
  return {
    loader: 'babel-loader',
    options: {
      configFile: false,
      babelrc: false,
      sourceType: 'unambiguous',
      // Babel's default is development, in which every worklet captures a stack trace.
      envName: mode,
      // Only a phone's UI thread needs a worklet's source text.
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      presets,
    },
  };
}

/**
 * @param {{entry?: string, outputPath?: string, minimize?: boolean}} env
 *   Relative paths start at the project root. `minimize` also writes Brotli and gzip copies.
 * @param {{mode?: 'production' | 'development'}} argv
 */
module.exports = (env = {}, {mode = 'production'} = {}) => {
  const {entry = 'index.web.js', outputPath = 'dist/web', minimize = mode === 'production'} = env;
  const entryPath = path.resolve(__dirname, entry);
  const entryName = path.relative(__dirname, entryPath).replace(/\W+/g, '-');

  return {
    mode,
    context: __dirname,
    entry: entryPath,
    devtool: mode === 'development' && 'cheap-source-map',
    output: {
      path: path.resolve(__dirname, outputPath),
      publicPath: '/',
      filename: 'static/[name].[contenthash:8].js',
      assetModuleFilename: 'static/[name].[contenthash:8][ext]',
      clean: true,
    },
    cache: {
      type: 'filesystem',
      cacheDirectory: path.join(__dirname, '.cache/webpack'),
      name: `${entryName}-${mode}${minimize ? '-minimized' : ''}`,
      buildDependencies: {config: [__filename]},
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    },
    module: {
      rules: [
        // Reanimated calls `require` inside ES modules.
        {test: /\.m?js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
        {
          test: /\.(js|tsx?)$/,
          // Expo publishes TypeScript, so only JavaScript is excluded.
          exclude: /node_modules.*\.js$/,
          use: createBabelLoader(mode, ['nativewind/babel', '@babel/preset-typescript']),
        },
        {
          test: /\.js$/,
          include: UNCOMPILED_PACKAGES.map(name => path.join(__dirname, 'node_modules', name)),
          use: createBabelLoader(mode, ['nativewind/babel']),
        },
        // This barrel installs the `expo` global, and webpack would skip it as free of side effects.
        {test: /expo-modules-core[\\/]src[\\/]index\.ts$/, sideEffects: true},
        {test: /\.css$/, use: [MiniCssExtractPlugin.loader, 'css-loader']},
        {test: path.join(__dirname, 'global.css'), use: 'postcss-loader'},
        {test: /\.(png|jpg|ttf)$/, type: 'asset/resource'},
        // An audio element never retries a failed download, so the sounds load with their script.
        {test: /\.wav$/, type: 'asset/inline'},
      ],
    },
    // Whole-program optimizations are not cached, so they run only in a minimized build.
    optimization: {
      minimize,
      concatenateModules: minimize,
      innerGraph: minimize,
      mangleExports: minimize,
      realContentHash: minimize,
      usedExports: minimize,
    },
    performance: false,
    stats: 'errors-warnings',
    infrastructureLogging: {level: 'warn'},
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: mode === 'development',
        'process.env': `(${JSON.stringify({NODE_ENV: mode, EXPO_OS: 'web'})})`,
      }),
      // src/services/i18n.ts imports the locales that the app uses.
      new webpack.IgnorePlugin({resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/}),
      new HtmlPlugin({template: 'public/index.html'}),
      new MiniCssExtractPlugin({filename: 'static/[name].[contenthash:8].css'}),
      new BaseMapPlugin(),
      new CopyPlugin({patterns: [{from: 'public', globOptions: {ignore: ['**/index.html']}}]}),
      mode === 'production' &&
        new InjectManifest({
          swSrc: './src/platform/web/serviceWorker.ts',
          swDest: 'service-worker.js',
          exclude: [/\.(br|gz|txt)$/, BASE_MAP_FILES],
          maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
        }),
      minimize && new CompressionPlugin({test: COMPRESSIBLE_FILES, algorithm: 'gzip'}),
      minimize &&
        new CompressionPlugin({
          test: COMPRESSIBLE_FILES,
          exclude: BASE_MAP_FILES,
          algorithm: 'brotliCompress',
        }),
    ],
  };
};
