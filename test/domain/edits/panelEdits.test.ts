import { createDefaultPanel, savePanel } from '../../../src/domain/edits/panelEdits';
import { getMainSpecification } from '../../../src/domain/model/mainSpecification';
import type { ProjectDocument } from '../../../src/domain/model/document';
import type { Panel } from '../../../src/domain/model/schemas';
import { getByName } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getEditedDocument, runEdit } from '../../support/testContext';

function changePanel(home: ProjectDocument, changes: Partial<Panel>, name = 'Main Panel') {
  return savePanel({ ...getByName(home.panels, name), ...changes });
}

describe('createDefaultPanel', () => {
  it('makes the first panel the main one', () => {
    const panel = createDefaultPanel({ ...new HomeBuilder().build(), panels: [] }, 'new', 24);
    expect(panel).toMatchObject({ name: 'Main Panel', kind: 'main', slotCount: 24 });
  });

  it('makes a later panel a sub-panel', () => {
    expect(createDefaultPanel(new HomeBuilder().build(), 'new', 24)).toMatchObject({
      name: 'Sub-panel 1',
      kind: 'sub',
    });
  });
});

describe('slotCount', () => {
  const createHome = () => new HomeBuilder().addBranch(19, { poles: 2 }).build();

  it('cannot exclude a second pole', () => {
    const home = createHome();
    expect(runEdit(home, changePanel(home, { slotCount: 20 }))).toMatchObject({
      violation: { code: 'slot_count_too_small', breakerId: 'b19' },
    });
  });

  it('can shrink to the last occupied row', () => {
    const home = createHome();
    expect(runEdit(home, changePanel(home, { slotCount: 22 })).status).toBe('applied');
  });
});

describe('the feed', () => {
  const createHome = () =>
    new HomeBuilder()
      .addBranch(1)
      .addPanel('Garage', { fedFromBreakerId: 'b1' })
      .addBreaker('garage breaker', { panelId: 'Garage', slot: 1 })
      .addPanel('Shed', { fedFromPanelId: 'Garage' })
      .addBreaker('shed breaker', { panelId: 'Shed', slot: 1 })
      .build();

  it.each([
    ['its own breaker', { fedFromBreakerId: 'b1' }],
    ['its own lugs', { fedFromPanelId: 'Main Panel' }],
    ['a breaker two panels below', { fedFromBreakerId: 'shed breaker' }],
    ['the lugs of a panel below', { fedFromPanelId: 'Garage' }],
  ])('cannot come from %s', (_source, changes) => {
    const home = createHome();
    expect(runEdit(home, changePanel(home, changes))).toMatchObject({
      violation: { code: 'panel_feed_cycle' },
    });
  });

  it('from a breaker replaces the feed-through lugs', () => {
    const home = createHome();
    const { panels } = getEditedDocument(
      home,
      changePanel(home, { fedFromBreakerId: 'garage breaker' }, 'Shed'),
    );
    expect(getByName(panels, 'Shed')).toMatchObject({
      fedFromBreakerId: 'garage breaker',
      fedFromPanelId: null,
    });
  });
});

describe('the main breaker', () => {
  const createBuilder = () => new HomeBuilder().addBreaker('main', { type: 'main', amps: 100 });

  it('is created with the rating, outside the slots', () => {
    const home = new HomeBuilder().build();
    const { breakers } = getEditedDocument(home, changePanel(home, { hasMainBreaker: true, mainAmps: 200 }));
    expect(breakers).toMatchObject([{ type: 'main', amps: 200, slot: null }]);
  });

  it('follows a change of mainAmps', () => {
    const home = createBuilder().build();
    expect(getEditedDocument(home, changePanel(home, { mainAmps: 150 })).breakers).toMatchObject([
      { id: 'main', amps: 150 },
    ]);
  });

  it('has no amperage when mainAmps is beyond the range of a breaker', () => {
    const home = createBuilder().build();
    expect(getEditedDocument(home, changePanel(home, { mainAmps: 600 }))).toMatchObject({
      panels: [{ mainAmps: 600 }],
      breakers: [{ amps: null }],
    });
  });

  it('is deleted when the panel has none', () => {
    const home = createBuilder().build();
    expect(getEditedDocument(home, changePanel(home, { hasMainBreaker: false }))).toMatchObject({
      panels: [{ hasMainBreaker: false }],
      breakers: [],
    });
  });

  it('is not deleted while a panel names it as its feeder', () => {
    const home = createBuilder().addPanel('House', { fedFromBreakerId: 'main' }).build();
    expect(runEdit(home, changePanel(home, { hasMainBreaker: false }))).toMatchObject({
      violation: { code: 'record_in_use' },
    });
  });

  it('is read from its record when the panel has no rating', () => {
    const graph = createBuilder().buildGraph();
    expect(getMainSpecification(graph, graph.panels[0]!)).toEqual({ hasMainBreaker: true, mainAmps: 100 });
  });
});
