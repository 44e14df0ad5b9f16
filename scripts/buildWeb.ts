import webpack, {type Configuration} from 'webpack';

interface WebBuildOptions {
  entry?: string;
  outputPath?: string;
  minimize?: boolean;
}

export const createWebpackConfig: (
  options: WebBuildOptions,
  argv?: {mode: 'development' | 'production'},
) => Configuration = require('../webpack.config');

export function buildWeb(options: WebBuildOptions = {}): Promise<webpack.Stats> {
  return new Promise((resolve, reject) => {
    webpack(createWebpackConfig(options), (error, stats) => {
      if (!stats || stats.hasErrors()) {
        reject(error ?? new Error(stats?.toString('errors-only')));
      } else {
        resolve(stats);
      }
    });
  });
}
