import type { FastifyInstance } from 'fastify';

export interface AppLinks {
  androidPackage?: string;
  androidFingerprints?: string[];
  /** `<team id>.<bundle identifier>`. */
  iosAppId?: string;
}

/** Serves the files with which Android and iOS verify that the phone app may receive this origin's links. */
export function registerAppLinkRoutes(server: FastifyInstance, appLinks: AppLinks): void {
  const { androidPackage, androidFingerprints, iosAppId } = appLinks;
  if (androidPackage) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
  if (iosAppId) {
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/auth/app' }, { '/': '/join/*' }] }] },
      // ASWebAuthenticationSession requires this association for an https callback.
      webcredentials: { apps: [iosAppId] },
    }));
  }
}
