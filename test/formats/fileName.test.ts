import { createFileName } from '../../src/formats/fileName';

it('replaces path and reserved characters', () => {
  expect(createFileName('../Café [B] | 1/2', '.pdf', 'Report')).toBe('Café B 1 2 - Report.pdf');
});

it('has a default for a name without letters', () => {
  expect(createFileName('🏠', '.pdf')).toBe('Busbar project.pdf');
});

it('stays within 255 bytes', () => {
  expect(
    Buffer.byteLength(createFileName('𠮷'.repeat(80), '.bbproj.json', '𠮷'.repeat(80))),
  ).toBeLessThanOrEqual(255);
});
