import path from 'node:path';

const DEVELOPMENT_SOURCE =
  /^(dev|test|bench|node_modules\/@notifee)\/|^(?!node_modules\/).*\.test\.tsx?$/;

/** Throws if a release bundle was built from a stand-in, a test or a benchmark. */
export function checkReleaseSources(bundleName: string, sourcePaths: string[]): void {
  const developmentSources = sourcePaths
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_SOURCE.test(sourcePath));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${bundleName} bundle holds development modules: ${developmentSources.join(', ')}`,
    );
  }
}
