import { readFileSync } from 'node:fs';
import { parseSettings } from './settings';

const exampleSettings = JSON.parse(readFileSync('settings.example.json', 'utf8'));

test('settings.example.json is valid', () => {
  expect(parseSettings(exampleSettings)).toEqual(exampleSettings);
});

test('docs/deployment.md names every setting of the example', () => {
  const manual = readFileSync('docs/deployment.md', 'utf8');
  const settingNames = Object.entries(exampleSettings).flatMap(([name, value]) =>
    typeof value === 'object' ? Object.keys(value).map((key) => `${name}.${key}`) : [name],
  );

  expect(settingNames.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

test('parseSettings names a missing setting', () => {
  expect(() => parseSettings({ ...exampleSettings, smtp: { from: 'a@example.com' } })).toThrow(
    'smtp.url',
  );
});
