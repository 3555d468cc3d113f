import { serveApp } from './serveApp';
import { webBuild } from './webBuild';

serveApp(webBuild());
