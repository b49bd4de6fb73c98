import { HomeBuilder } from '../../support/HomeBuilder';
import {
  listDeviceLines,
  listProblems,
  listQuestionTitles,
  planSchedule,
  type PlanOptions,
} from '../../support/scheduleImport';

function planRows(rows: string, options?: PlanOptions) {
  return planSchedule(`Room,Device,Breaker\n${rows}`, options);
}

describe('into a new project', () => {
  it('gives an empty room cell the room above', () => {
    expect(listDeviceLines(planRows('Den,,\n,Lamp,1\n,TV,2'))).toEqual(['Den, Lamp, 1', 'Den, TV, 2']);
  });

  it('does not give an empty breaker cell the breaker above', () => {
    expect(listDeviceLines(planRows('Den,Lamp,1\nDen,TV,'))).toEqual(['Den, Lamp, 1', 'Den, TV, ?']);
  });

  it('gives an empty breaker cell the breaker above on request', () => {
    expect(listDeviceLines(planRows('Den,Lamp,1\nDen,TV,', { answers: { missingSlot: 'above' } }))).toContain(
      'Den, TV, 1',
    );
  });

  it('leaves the breaker unknown when a number names both halves of a tandem', () => {
    expect(listDeviceLines(planRows('Den,Lamp,7\nDen,TV,7a'))).toEqual(['Den, Lamp, ?', 'Den, TV, 7a']);
  });

  it('keeps an unreadable breaker number in the notes', () => {
    expect(planRows('Den,Lamp,4 or 6').document.devices[0]).toMatchObject({
      circuitId: null,
      notes: 'Breaker number in the spreadsheet: 4 or 6',
    });
  });

  it('adds no panel when no row has a breaker', () => {
    expect(planRows('Den,Lamp,?').document.panels).toEqual([]);
  });

  it('takes the device type from the heading when the name gives none', () => {
    expect(planSchedule('Room,Outlet,Breaker\nDen,North wall,4').document.devices[0]?.type).toBe('outlet');
  });

  it('applies a corrected device type', () => {
    expect(planRows('Den,Lamp,1', { answers: { deviceType: 'outlet' } }).document.devices[0]?.type).toBe(
      'outlet',
    );
  });
});

describe('into an existing project', () => {
  const destination = new HomeBuilder()
    .addBranch(1)
    .addBranch(2)
    .addBranch(5, { poles: 2 })
    .addBreaker('feeder', { slot: 10, poles: 2 })
    .addPanel('Barn', { fedFromBreakerId: 'feeder' })
    .addDevice('Fridge', { circuitId: 'c1' })
    .addDevice('Island')
    .build();
  const planIntoPanel = (rows: string, answers = {}) =>
    planRows(rows, { destination, answers: { panel: 'Main Panel', ...answers } });

  it('uses the recorded room and circuit', () => {
    expect(planIntoPanel('KITCHEN,Toaster,2').document.devices.at(-1)).toMatchObject({
      roomId: 'Kitchen',
      circuitId: 'c2',
    });
  });

  it('gives a recorded device its missing breaker', () => {
    expect(listDeviceLines(planIntoPanel('Kitchen,Island,2'))).toEqual([
      'Kitchen, Fridge, 1',
      'Kitchen, Island, 2',
    ]);
  });

  it('never moves a recorded device to another breaker', () => {
    const plan = planIntoPanel('Kitchen,Fridge,2');
    expect([plan.document.devices, listProblems(plan)]).toEqual([
      destination.devices,
      ['2 differs_from_record'],
    ]);
  });

  it('adds a device with a recorded name on request', () => {
    expect(listDeviceLines(planIntoPanel('Kitchen,Fridge,2', { device: 'another' }))).toContain(
      'Kitchen, Fridge, 2',
    );
  });

  it('puts a device on the two-pole breaker of which it names one pole', () => {
    expect(listDeviceLines(planIntoPanel('Kitchen,Oven,7'))).toContain('Kitchen, Oven, 5/7');
  });

  it('puts no device on the feed of a panel', () => {
    expect(listProblems(planIntoPanel('Kitchen,Saw,10/12'))).toEqual([
      '2 breaker_takes_no_devices',
      '2 breaker_left_unknown',
    ]);
  });

  it('asks about a recorded room on a floor with another name', () => {
    expect(
      listQuestionTitles(planSchedule('Floor,Room,Device\nGround,Kitchen,Toaster', { destination })),
    ).toEqual(['Is ‘Kitchen’ on ‘Ground’ already in this project?']);
  });

  it('asks which of two rooms with one name is meant', () => {
    const twoKitchens = new HomeBuilder()
      .addFloor('Basement')
      .addRoom('second', { name: 'Kitchen', floorId: 'Basement' })
      .build();
    expect(listQuestionTitles(planRows('Kitchen,Toaster,?', { destination: twoKitchens }))).toEqual([
      'Which ‘Kitchen’ does the sheet mean?',
    ]);
  });
});
