#!/usr/bin/env node
import path from 'node:path';
import { serveApp } from './serveApp';

// The package's command. It is bundled into dist/, beside the app's browser build.
serveApp(path.join(__dirname, 'web'));
