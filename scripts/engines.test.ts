import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const read = (file) => readFileSync(join(__dirname, '..', file), 'utf8');

test('the Node that the project asks for is the one that React Native needs', () => {
  const needed = JSON.parse(read('node_modules/react-native/package.json')).engines.node;
  expect(JSON.parse(read('package.json')).engines.node).toBe(needed);
  expect(read('README.md')).toContain(`Node ${needed.match(/[\d.]+/)}`);
});
