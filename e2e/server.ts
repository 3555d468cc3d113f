import { webBuild } from '../scripts/webBuild';
import { startLocal } from '../server/src/local';

// A free port, and a backend that keeps nothing.
startLocal({ port: 0, webDir: webBuild() }).then(({ url }) => console.log(`Serving ${url}`));
