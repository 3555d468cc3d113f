import { z } from 'zod';

const clientId = z
  .string()
  .regex(/^[\w-]+\.apps\.googleusercontent\.com$/, 'must be one id, ending in .apps.googleusercontent.com')
  .optional();

const KEY_HINT = '32 random bytes in base64, as `openssl rand -base64 32` prints them';

const key = z
  .string()
  .trim()
  .regex(/^[A-Za-z\d+/]{43}=$/, `must be ${KEY_HINT}`)
  .transform((text) => Buffer.from(text, 'base64'));

const environmentSchema = z.object({
  DATABASE_URL: z.string('is not set').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  BACKUP_KEYS: z
    .string(`is not set: it takes ${KEY_HINT}`)
    .transform((list) => list.split(','))
    .pipe(z.tuple([key], key)),
  GOOGLE_ANDROID_CLIENT_ID: clientId,
  GOOGLE_IOS_CLIENT_ID: clientId,
  GOOGLE_WEB_CLIENT_ID: clientId,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(8080),
});

/** The production settings. Throws, naming each one that is missing or wrong but never its value. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  const problems = error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? [];
  const clientIds = {
    android: given.GOOGLE_ANDROID_CLIENT_ID,
    ios: given.GOOGLE_IOS_CLIENT_ID,
    web: given.GOOGLE_WEB_CLIENT_ID,
  };
  if (!Object.values(clientIds).some(Boolean)) {
    problems.push('none of GOOGLE_ANDROID_CLIENT_ID, GOOGLE_IOS_CLIENT_ID and GOOGLE_WEB_CLIENT_ID is set');
  }
  if (!data || problems.length > 0) throw new Error(problems.join('; '));
  return {
    databaseUrl: data.DATABASE_URL,
    keys: data.BACKUP_KEYS,
    host: data.HOST,
    port: data.PORT,
    clientIds,
  };
}
