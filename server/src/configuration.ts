import { number, object, string, ValidationError, type InferType, type StringSchema } from 'yup';

const REQUIRED_MESSAGE = '${path} is required';

function createUrlVariable(protocolPattern: RegExp, example: string): StringSchema {
  return string().test({
    message: `\${path} must be a URL such as ${example}`,
    test: (value) => !value || (URL.canParse(value) && protocolPattern.test(value)),
  });
}

export const databaseVariables = object({
  DATABASE_URL: createUrlVariable(/^postgres(ql)?:/, 'postgres://user:password@host/libreta').required(
    REQUIRED_MESSAGE,
  ),
});

const googleUrlVariable = createUrlVariable(/^https?:/, 'https://accounts.google.com/path');

export const serverVariables = databaseVariables.shape({
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError('${path} must be a number').integer().min(0).max(65_535).default(3000),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: string(),
  GOOGLE_CLIENT_ID: string().required(REQUIRED_MESSAGE),
  GOOGLE_CLIENT_SECRET: string().required(REQUIRED_MESSAGE),
  TOKEN_ENCRYPTION_KEY: string()
    .required(REQUIRED_MESSAGE)
    .matches(/^[A-Za-z0-9+/]{43}=$/, '${path} must be 32 bytes in base64, as from: openssl rand -base64 32'),
  GOOGLE_AUTHORIZATION_URL: googleUrlVariable.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_CERTIFICATES_URL: googleUrlVariable.default('https://www.googleapis.com/oauth2/v1/certs'),
  GOOGLE_TOKEN_URL: googleUrlVariable.default('https://oauth2.googleapis.com/token'),
  GOOGLE_REVOCATION_URL: googleUrlVariable.default('https://oauth2.googleapis.com/revoke'),
  GOOGLE_CALENDAR_URL: googleUrlVariable.default('https://www.googleapis.com'),
  ANDROID_PACKAGE: string(),
  ANDROID_CERTIFICATE_SHA256: string().when('ANDROID_PACKAGE', ([packageName], schema) =>
    packageName ? schema.required('${path} is required when ANDROID_PACKAGE is set') : schema,
  ),
  IOS_APP_ID: string(),
});
export type ServerConfiguration = InferType<typeof serverVariables>;

/** Reads `variables` from `environment`; an empty variable counts as unset. The error names every invalid one. */
export function readConfiguration<Variables extends typeof databaseVariables | typeof serverVariables>(
  variables: Variables,
  environment: NodeJS.ProcessEnv,
): InferType<Variables> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return variables.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(`Invalid configuration: ${error.errors.join('; ')}`);
  }
}
