import { startLocal } from '../server/src/local';

const DEFAULT_PORT = 8787;
/** The demo backend's accounts and backups, in the current folder. */
const DATA_DIR = '.data';

/** Serves the app and its backend on loopback, at `PORT`, until the process is told to stop. */
export async function serveApp(webDir: string): Promise<void> {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  try {
    const { url, close } = await startLocal({ port, webDir, dataDir: DATA_DIR });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
    console.log(`Personal Business Ledger is at ${url}`);
  } catch (error) {
    console.error(`Cannot serve on port ${process.env.PORT || port}. Set PORT to a free one.\n${error}`);
    process.exitCode = 1;
  }
}
