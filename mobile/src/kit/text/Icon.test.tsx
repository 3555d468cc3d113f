import { ICONS } from './Icon';
import { outlineOf } from './outline';

test('every icon is drawn as one path, in which each of its shapes starts at a place of its own', () => {
  for (const icon of Object.values(ICONS)) {
    for (const shape of icon) expect(outlineOf([shape])).toMatch(/^M[-.\d][-.\d a-df-z]+$/i);
  }
});

test('a stroke that began with a relative move stays where it was', () => {
  expect(outlineOf(ICONS.close)).toBe('M18 6 6 18M6 6l12 12');
});
