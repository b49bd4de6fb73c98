import { readFileSync } from 'node:fs';
import path from 'node:path';

import { importProjectFile } from '../../src/formats/projectFile/importProjectFile';
import { createIdGenerator } from './testContext';

export const MAPLE_STREET_FILE_NAME = 'maple-street.bbproj.json';

export function getFixturePath(relativePath: string) {
  return path.join(__dirname, '../fixtures', relativePath);
}

export function readFixture(relativePath: string) {
  return readFileSync(getFixturePath(relativePath), 'utf8');
}

export function loadMapleStreet() {
  const result = importProjectFile(
    JSON.parse(readFixture(MAPLE_STREET_FILE_NAME)),
    createIdGenerator('maple'),
  );
  if (result.status === 'rejected') throw new Error(`Fixture rejected: ${JSON.stringify(result.error)}`);
  return result.document;
}

export function getByName<Value extends { name: string }>(records: readonly Value[], name: string) {
  const record = records.find((each) => each.name === name);
  if (!record) throw new Error(`No record is named "${name}"`);
  return record;
}
