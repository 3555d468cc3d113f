import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, lt, ne } from 'drizzle-orm';
import type { Database } from './database';
import { orphanedSessions, sessions, usedIdTokens, users } from './schema';

/** Counted from the last use, so that a phone which keeps backing up stays signed in. */
const SESSION_IDLE_MS = 90 * 24 * 3_600_000;
/** How long a phone that was switched off can still learn that its account was deleted. */
const ORPHAN_MS = 365 * 24 * 3_600_000;

export type StoredSession = typeof sessions.$inferSelect;

const hash = (secret: string) => createHash('sha256').update(secret).digest('hex');
const nextExpiry = () => new Date(Date.now() + SESSION_IDLE_MS);

/** False if this ID token has signed somebody in before. */
export async function spendIdToken(db: Database, signedPart: string, expiresAt: Date): Promise<boolean> {
  const row = { hash: hash(signedPart), expiresAt };
  return (await db.insert(usedIdTokens).values(row).onConflictDoNothing().returning()).length > 0;
}

export async function findOrAddUser(db: Database, subject: string): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ subject })
    .onConflictDoUpdate({ target: users.subject, set: { subject } })
    .returning();
  return user!.id;
}

/** Everything else that the user owns goes by cascade. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    // Locks the user, so that no session starts between the next two statements.
    await tx.select().from(users).where(eq(users.id, userId)).for('update');
    const ended = await tx.select().from(sessions).where(eq(sessions.userId, userId));
    await tx.delete(users).where(eq(users.id, userId));
    const expiresAt = new Date(Date.now() + ORPHAN_MS);
    const orphans = ended.map(({ tokenHash }) => ({ tokenHash, expiresAt }));
    if (orphans.length > 0) await tx.insert(orphanedSessions).values(orphans);
  });
}

export async function accountWasDeleted(db: Database, token: string): Promise<boolean> {
  return (await db.$count(orphanedSessions, eq(orphanedSessions.tokenHash, hash(token)))) > 0;
}

/** The new session's token, of which only a hash is kept. */
export async function startSession(db: Database, userId: string, signedInAt: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hash(token), userId, signedInAt, expiresAt: nextExpiry() });
  return token;
}

export async function resumeSession(db: Database, token: string): Promise<StoredSession | undefined> {
  const [session] = await db
    .update(sessions)
    .set({ expiresAt: nextExpiry() })
    .where(and(eq(sessions.tokenHash, hash(token)), gt(sessions.expiresAt, new Date())))
    .returning();
  return session;
}

export async function endSession(db: Database, session: StoredSession): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function endOtherSessions(db: Database, { userId, tokenHash }: StoredSession): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
}

export async function sweepSignIns(db: Database, expiredBefore: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, expiredBefore));
  await db.delete(orphanedSessions).where(lt(orphanedSessions.expiresAt, expiredBefore));
  await db.delete(usedIdTokens).where(lt(usedIdTokens.expiresAt, expiredBefore));
}
