const {Compilation, sources} = require('webpack');

const PLUGIN_NAME = 'BaseMapPlugin';
const BUILDER_PATH = require.resolve('./buildBaseMap');

/** Emits the browser map's data files. They are built once and then kept in webpack's cache. */
class BaseMapPlugin {
  apply(compiler) {
    compiler.hooks.thisCompilation.tap(PLUGIN_NAME, compilation => {
      compilation.buildDependencies.add(BUILDER_PATH);
      const tap = {name: PLUGIN_NAME, stage: Compilation.PROCESS_ASSETS_STAGE_ADDITIONAL};
      compilation.hooks.processAssets.tapPromise(tap, async () => {
        const files = await compilation
          .getCache(PLUGIN_NAME)
          .providePromise('files', null, () => require(BUILDER_PATH).buildBaseMap());
        for (const [filePath, content] of files) {
          compilation.emitAsset(filePath, new sources.RawSource(content));
        }
      });
    });
  }
}

module.exports = {BaseMapPlugin};
