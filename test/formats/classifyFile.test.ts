import { MAX_PROJECT_FILE_BYTES } from '../../src/domain/model/limits';
import { classifyFile } from '../../src/formats/classifyFile';
import { serializeProjectFile } from '../../src/formats/projectFile/exportProjectFile';
import { HomeBuilder } from '../support/HomeBuilder';
import { CURRENT_TIME } from '../support/testContext';

const JSON_TEXT = '{"name":"Café"}';

it.each([
  ['UTF-8', Buffer.from(JSON_TEXT)],
  ['UTF-8 with a byte-order mark', Buffer.from(`\uFEFF${JSON_TEXT}`)],
  ['UTF-16 with a byte-order mark', Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le')],
])('reads JSON in %s, whatever the file name', (_, bytes) => {
  expect(classifyFile('attachment.bin', bytes)).toEqual({ status: 'project', value: { name: 'Café' } });
});

it.each([
  ['truncated JSON', Buffer.from('{"formatVersion":1,'), 'malformed_json'],
  ['an empty file', Buffer.from(''), 'malformed_json'],
  ['Latin-1 text', Buffer.from(JSON_TEXT, 'latin1'), 'invalid_encoding'],
  ['a file past the size limit', Buffer.alloc(MAX_PROJECT_FILE_BYTES + 1), 'file_too_large'],
  [
    'a backup of a newer version',
    Buffer.from('{"kind":"busbar-backup","formatVersion":2}'),
    'unknown_version',
  ],
])('rejects %s', (_, bytes, code) => {
  expect(classifyFile('home.json', bytes)).toMatchObject({ error: { code } });
});

it('accepts an export in which the user typed U+FFFD', () => {
  const text = serializeProjectFile(new HomeBuilder({ notes: '\uFFFD' }).build(), CURRENT_TIME);
  expect(classifyFile('home.json', Buffer.from(text))).toMatchObject({
    value: { project: { notes: '\uFFFD' } },
  });
});

it('passes other text on as a table', () => {
  expect(classifyFile('panel.csv', Buffer.from('1,Range'))).toEqual({ status: 'table', text: '1,Range' });
});
