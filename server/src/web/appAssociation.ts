import {APP_PATHS} from '@feltside/contract';
import type {FastifyInstance} from 'fastify';
import type {Settings} from '../settings';

function buildAppleAssociation({IOS_APP_ID}: Settings) {
  const components = Object.values(APP_PATHS).map(pattern => ({
    '/': pattern.replace(/:\w+/g, '*'),
  }));
  return {applinks: {details: IOS_APP_ID ? [{appIDs: [IOS_APP_ID], components}] : []}};
}

function buildAssetLinks({ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS}: Settings) {
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    },
  };
  return ANDROID_CERT_FINGERPRINTS.length > 0 ? [statement] : [];
}

/** The files that let iOS and Android open this domain's links in the app. */
export function registerAppAssociation(app: FastifyInstance, settings: Settings): void {
  const options = {schema: {hide: true}};
  app.get('/.well-known/apple-app-site-association', options, async () =>
    buildAppleAssociation(settings),
  );
  app.get('/.well-known/assetlinks.json', options, async () => buildAssetLinks(settings));
}
