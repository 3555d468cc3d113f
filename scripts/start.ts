import path from 'node:path';
import { serveApp } from './serveApp';
import { ROOT } from './expo';
import { webBuild } from './webBuild';

serveApp(webBuild(), path.join(ROOT, '.data'));
