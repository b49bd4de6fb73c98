import { deleteEntity } from '../../../src/domain/edits/deleteEntity';
import { listDependents } from '../../../src/domain/edits/dependents';
import { combineEdits } from '../../../src/domain/edits/editResult';
import { reassignDependents } from '../../../src/domain/edits/reassignDependents';
import { COLLECTION_NAMES, ENTITY_TYPES, type EntityRef } from '../../../src/domain/model/document';
import { listEntityRefs } from '../../../src/domain/model/entityLists';
import { getProjectIndex } from '../../../src/domain/model/projectIndex';
import { listReferences } from '../../../src/domain/model/references';
import { loadMapleStreet } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getEditedDocument, runEdit } from '../../support/testContext';

const createHome = () =>
  new HomeBuilder()
    .addBranch(1)
    .addBranch(2)
    .addDevice('A', { circuitId: 'c1' })
    .addDevice('B', { circuitId: 'c1' })
    .addConnection('A', 'B');

function listDependentIds(home: HomeBuilder, entity: EntityRef) {
  return listDependents(home.build(), entity).map(({ id }) => id);
}

it('rejects the delete of a record in use', () => {
  expect(runEdit(createHome().build(), deleteEntity({ type: 'circuit', id: 'c1' }))).toMatchObject({
    violation: { code: 'record_in_use' },
  });
});

it('counts an item with two references once', () => {
  const home = createHome()
    .addDevice('light', { controllingSwitchIds: ['B'] })
    .addConnection('B', 'light');
  expect(listDependentIds(home, { type: 'device', id: 'B' })).toEqual(['light']);
});

it('blocks a breaker by the devices and panels that it feeds', () => {
  expect(
    listDependentIds(createHome().addPanel('Sub', { fedFromBreakerId: 'b1' }), { type: 'breaker', id: 'b1' }),
  ).toEqual(['Sub', 'A', 'B']);
});

it('deletes the incoming connections of a device with it', () => {
  expect(
    getEditedDocument(createHome().build(), deleteEntity({ type: 'device', id: 'B' })).connections,
  ).toEqual([]);
});

it('deletes the breakers and empty circuits of a panel with it', () => {
  const home = new HomeBuilder().addBranch(1).build();
  expect(getEditedDocument(home, deleteEntity({ type: 'panel', id: 'Main Panel' }))).toMatchObject({
    panels: [],
    breakers: [],
    circuits: [],
  });
});

it('reassigns the members of a circuit', () => {
  const { devices } = getEditedDocument(
    createHome().build(),
    reassignDependents({ type: 'circuit', id: 'c1' }, { type: 'circuit', id: 'c2' }),
  );
  expect(devices.map((device) => device.circuitId)).toEqual(['c2', 'c2']);
});

it('refuses to reassign a panel to a breaker of its own', () => {
  const home = createHome()
    .addPanel('Sub', { fedFromBreakerId: 'b2' })
    .addBreaker('own', { panelId: 'Sub' })
    .build();
  const edit = reassignDependents({ type: 'breaker', id: 'b2' }, { type: 'breaker', id: 'own' });
  expect(runEdit(home, edit)).toMatchObject({ violation: { code: 'panel_feed_cycle' } });
});

it.each(ENTITY_TYPES)('leaves no dangling reference after reassigning and deleting any %s', (type) => {
  const home = loadMapleStreet();
  const entities = listEntityRefs(getProjectIndex(home), type);
  for (const entity of entities) {
    const replacement =
      type === 'floor' || type === 'room' ? entities.find((other) => other !== entity)! : null;
    const next = getEditedDocument(
      home,
      combineEdits(reassignDependents(entity, replacement), deleteEntity(entity)),
    );
    const ids = new Set(COLLECTION_NAMES.flatMap((name) => next[name].map(({ id }) => id)));
    expect(ids.has(entity.id)).toBe(false);
    expect(listReferences(next).filter(({ target }) => !ids.has(target.id))).toEqual([]);
  }
});
