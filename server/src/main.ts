import path from 'node:path';
import { createGoogleVerifier } from './auth/google-verifier';
import { createGoogleCalendarClient } from './calendar/google-calendar-client';
import { readConfiguration, serverVariables } from './configuration';
import { createLogger } from './logger';
import { SERVER_DIRECTORY } from './server-directory';
import { exitWithMessage, startServer } from './start-server';
import { createStaticWebApp } from './web/static-web-app';

try {
  const configuration = readConfiguration(serverVariables, process.env);
  await startServer({
    databaseUrl: configuration.DATABASE_URL,
    host: configuration.HOST,
    port: configuration.PORT,
    logger: createLogger(configuration.LOG_LEVEL),
    trustedProxies: configuration.TRUSTED_PROXIES,
    verifyIdentity: createGoogleVerifier(configuration.GOOGLE_CLIENT_ID, configuration.GOOGLE_CERTIFICATES_URL),
    googleClient: {
      clientId: configuration.GOOGLE_CLIENT_ID,
      authorizationEndpoint: configuration.GOOGLE_AUTHORIZATION_URL,
    },
    calendarClient: createGoogleCalendarClient(configuration),
    tokenEncryptionKey: Buffer.from(configuration.TOKEN_ENCRYPTION_KEY, 'base64'),
    appLinks: {
      androidPackage: configuration.ANDROID_PACKAGE,
      androidFingerprints: configuration.ANDROID_CERTIFICATE_SHA256?.split(','),
      iosAppId: configuration.IOS_APP_ID,
    },
    webApp: createStaticWebApp(path.join(SERVER_DIRECTORY, '../apps/mobile/dist')),
  });
} catch (error) {
  exitWithMessage(error);
}
