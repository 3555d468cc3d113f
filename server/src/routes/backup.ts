import { ReadableStream as NodeStream } from 'node:stream/web';
import { BACKUP_HEADERS, type BackupInfo } from '@ledger/shared';
import { Hono, type HonoRequest } from 'hono';
import {
  addChunk,
  discardUpload,
  findBackup,
  readChunks,
  replaceBackup,
  startUpload,
  type StoredBackup,
} from '../db/backups';
import { countAction } from '../db/rates';
import { wrapKey } from '../encryption/keyring';
import { ApiError, logFault } from '../errors';
import { checkSize, receiveSnapshot } from '../upload/receiveSnapshot';
import { type ApiEnv, requireSession, signedIn } from './context';

const etagOf = (backup: StoredBackup) => `"${backup.uploadId}"`;

function headersOf(backup: StoredBackup): Record<string, string> {
  const info: BackupInfo = { ...backup, etag: etagOf(backup) };
  const fields = Object.keys(BACKUP_HEADERS) as (keyof BackupInfo)[];
  return Object.fromEntries(fields.map((field) => [BACKUP_HEADERS[field], String(info[field])]));
}

/** A check of a backup against the request's If-Match and If-None-Match. */
const conditionsOf = (request: HonoRequest) => (current: StoredBackup | undefined) => {
  // A proxy may have marked the tag as weak; it still names the same upload.
  const names = (list: string) =>
    current && list.split(',').some((tag) => ['*', etagOf(current)].includes(tag.trim().replace(/^W\//, '')));
  const [match, noneMatch] = [request.header('If-Match'), request.header('If-None-Match')];
  if ((match !== undefined && !names(match)) || (noneMatch !== undefined && names(noneMatch))) {
    throw new ApiError('conflict', 'The stored backup is not the one that the request expects.');
  }
};

export const backupRoutes = new Hono<ApiEnv>()
  .get('/backup', signedIn, async (c) => {
    const { db, session } = c.var;
    const backup = await findBackup(db, session.userId);
    if (!backup) throw new ApiError('no_backup', 'This account has no backup.');
    const headers = {
      ...headersOf(backup),
      'Content-Type': 'application/gzip',
      'Content-Length': String(backup.size),
    };
    if (c.req.method === 'HEAD') return c.body(null, 200, headers);
    await countAction(db, session.userId, 'downloads');
    const chunks = readChunks(c.var, backup);
    async function* download() {
      try {
        yield* chunks;
      } catch (fault) {
        // The status has gone out, so only a broken connection can tell the caller.
        logFault('GET /backup', fault);
        c.env.outgoing.destroy();
      }
    }
    return c.body(NodeStream.from(download()) as ReadableStream, 200, headers);
  })

  .put('/backup', signedIn, async (c) => {
    const { db, keys } = c.var;
    const { userId } = c.var.session;
    const checkConditions = conditionsOf(c.req);
    checkSize(Number(c.req.header('Content-Length') ?? 0), 'compressed');
    // Checked now to spare a doomed upload, and again under the lock, where it counts.
    checkConditions(await findBackup(db, userId));
    await countAction(db, userId, 'uploads');

    const upload = await startUpload(db, userId);
    const { uploadId, key } = upload;
    try {
      // The connection has to outlive a refusal, to carry it.
      const body = c.env.incoming.iterator({ destroyOnReturn: false });
      const summary = await receiveSnapshot(body, (position, bytes) => addChunk(db, upload, position, bytes));
      // An upload can take hours, in which its phone may have been signed out.
      await requireSession(db, c.req);
      const received = { ...summary, userId, uploadId };
      const backup = { ...received, ...wrapKey(keys, key, received) };
      await replaceBackup(db, userId, backup, checkConditions);
      return c.body(null, 200, headersOf(backup));
    } catch (error) {
      await discardUpload(db, uploadId);
      // If the account was deleted meanwhile, that is the cause to report.
      await requireSession(db, c.req);
      throw error;
    }
  })

  .delete('/backup', signedIn, async (c) => {
    await replaceBackup(c.var.db, c.var.session.userId, null, conditionsOf(c.req));
    return c.body(null, 204);
  });
