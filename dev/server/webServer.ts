import webpack, {type Compiler} from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {createWebpackConfig} from '../../scripts/buildWeb';

const DEV_WEB_ENTRY = 'dev/app/index.web.tsx';

const PROXIED_PATHS = ['/api', '/socket.io', '/dev', '/.well-known'];

function waitForFirstBuild(compiler: Compiler): Promise<void> {
  return new Promise(resolve => compiler.hooks.done.tap('waitForFirstBuild', () => resolve()));
}

/** Serves the dev entry with live reload, and forwards the server's paths to `apiUrl`. */
export async function startWebServer(host: string, port: number, apiUrl: string): Promise<void> {
  const compiler = webpack(createWebpackConfig({entry: DEV_WEB_ENTRY}, {mode: 'development'}));
  const firstBuild = waitForFirstBuild(compiler);
  const server = new WebpackDevServer(
    {
      host,
      port,
      historyApiFallback: true,
      hot: false,
      // Live reload must connect to the page's own host name, or the origin check refuses it.
      client: {webSocketURL: 'auto://0.0.0.0:0/ws'},
      static: false,
      setupExitSignals: false,
      proxy: [{context: PROXIED_PATHS, target: apiUrl, ws: true, logLevel: 'silent'}],
    },
    compiler,
  );
  await server.start();
  await firstBuild;
}
