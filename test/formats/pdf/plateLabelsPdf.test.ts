import { HomeBuilder } from '../../support/HomeBuilder';
import { getPdfText, layOutHome } from '../../support/pdfContext';

const circuitVerifiedAt = '2027-01-04T12:00:00.000Z';

function getLabelText(home: HomeBuilder) {
  return getPdfText(layOutHome(home.build(), 'plate_labels'));
}

it('groups the labels of devices and junction boxes by room', () => {
  const home = new HomeBuilder()
    .addRoom('Attic')
    .addJunctionBox('JB1', { roomId: 'Attic' })
    .addDevice('Island');

  expect(getLabelText(home)).toMatch(/Kitchen · Main floor Island .* Attic · Main floor JB1/);
});

it('omits a room without devices', () => {
  expect(getLabelText(new HomeBuilder().addRoom('Attic').addDevice('Island'))).not.toContain('Attic');
});

it('gives the date on which a breaker was tested', () => {
  const home = new HomeBuilder().addBranch(14).addDevice('Island', { circuitId: 'c14', circuitVerifiedAt });

  expect(getLabelText(home)).toContain('Island 14 Main Panel Tested Jan 4, 2027 Test before touching.');
});

it('says that a breaker was not tested', () => {
  const home = new HomeBuilder().addBranch(14).addDevice('Island', { circuitId: 'c14' });

  expect(getLabelText(home)).toContain('Island 14 Main Panel Not tested');
});

it('says that a breaker is unknown', () => {
  expect(getLabelText(new HomeBuilder().addDevice('Island'))).toContain('Island ? Breaker unknown');
});

it('prefixes the number of a sub-panel breaker', () => {
  const home = new HomeBuilder()
    .addPanel('Garage')
    .addBranch(1, { panelId: 'Garage' })
    .addDevice('Bench', { circuitId: 'c1' });

  expect(getLabelText(home)).toContain('Bench G1 Garage');
});

it('shows both breakers of a split outlet, and marks only its own as tested', () => {
  const home = new HomeBuilder()
    .addBranch(14)
    .addBranch(16)
    .addDevice('Island', { circuitId: 'c14', additionalCircuitIds: ['c16'], circuitVerifiedAt });

  expect(getLabelText(home)).toContain(
    'Island TURN OFF ALL 2 14 Main Panel Tested Jan 4, 2027 16 Main Panel Same box · Not tested',
  );
});

it('includes the breaker that shares a neutral', () => {
  const home = new HomeBuilder()
    .addBranch(1)
    .addBranch(3, {}, { sharedNeutralCircuitId: 'c1' })
    .addDevice('Island', { circuitId: 'c1' });

  expect(getLabelText(home)).toContain('3 Main Panel Shared neutral');
});

it('continues a long list of breakers on a second label', () => {
  const home = new HomeBuilder();
  const slots = [1, 2, 3, 4, 5, 6, 7];
  for (const slot of slots) home.addBranch(slot);
  home.addJunctionBox('Gutter', {
    circuitId: 'c1',
    additionalCircuitIds: slots.slice(1).map((slot) => `c${slot}`),
  });

  expect(getLabelText(home)).toContain('Gutter TURN OFF ALL 7 (label 2 of 2) 7 Main Panel');
});
