import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../../src/ui/App';
import { createFakeServices } from '../../fakes/createFakeServices';
import { flushUpdates, openProject, pressButton } from '../../support/appDriver';
import { HomeBuilder } from '../../support/HomeBuilder';
import {
  dragBreaker,
  getGridPoint,
  getTrayPoint,
  launchPanel,
  liftBreaker,
  openPanel,
} from '../../support/panelDriver';

const FRIDGE = /^Breaker 1, Fridge/;

function createHome() {
  return new HomeBuilder({}, { slotCount: 12 })
    .addBranch(1, { label: 'Fridge' })
    .addBranch(2, { label: 'Range', poles: 2 })
    .addBranch(3, { label: 'Office', slotPosition: 'upper' })
    .addBreaker('hall', { label: 'Hall', slotPosition: 'upper' })
    .build();
}

function queryLiftedBreaker() {
  return screen.queryByTestId('lifted-breaker', { includeHiddenElements: true });
}

function moveFridgeToSlot8() {
  return dragBreaker('b1', getGridPoint(FRIDGE), getGridPoint('Slot 8, empty'));
}

it('moves a breaker between slots, with a success haptic', async () => {
  const { services, getStoredDocument } = await launchPanel(createHome());
  await moveFridgeToSlot8();

  expect(getStoredDocument().breakers[0]?.slot).toBe(8);
  expect(services.playHaptic).toHaveBeenLastCalledWith('success');
});

it('moves a breaker from its slot to the tray', async () => {
  await launchPanel(createHome());
  await dragBreaker('b1', getGridPoint(FRIDGE), getTrayPoint());

  expect(screen.getByRole('button', { name: /^Unplaced breaker, Fridge/ })).toBeOnTheScreen();
});

it('drops a tandem half into the empty half of a slot', async () => {
  await launchPanel(createHome());
  await dragBreaker('hall', getTrayPoint(), getGridPoint('Slot 3b, empty'));

  expect(screen.getByRole('button', { name: /^Breaker 3b, Hall/ })).toBeOnTheScreen();
});

it('writes nothing when a two-pole breaker is lifted and released in place', async () => {
  const { services } = await launchPanel(createHome());
  const finger = await liftBreaker('b2', getGridPoint(/^Breaker 2\/4/));
  await finger.release();

  expect(services.projectStore.writeCount).toBe(0);
  expect(queryLiftedBreaker()).toBeNull();
});

it('writes nothing when the system cancels the gesture', async () => {
  const { services } = await launchPanel(createHome());
  const finger = await liftBreaker('b1', getGridPoint(FRIDGE));
  await finger.moveTo(getGridPoint('Slot 8, empty'));
  await finger.cancel();

  expect(services.projectStore.writeCount).toBe(0);
  expect(queryLiftedBreaker()).toBeNull();
});

it('undoes a move', async () => {
  await launchPanel(createHome());
  await moveFridgeToSlot8();
  await pressButton('Undo last change');

  expect(screen.getByRole('button', { name: FRIDGE })).toBeOnTheScreen();
});

it('keeps a dropped breaker on its target until the write fails, then returns it', async () => {
  const { services } = await launchPanel(createHome());
  let failWrite = () => {};
  jest
    .spyOn(services.projectStore, 'save')
    .mockReturnValue(new Promise((resolve) => (failWrite = () => resolve({ status: 'failed' }))));

  await moveFridgeToSlot8();
  expect(queryLiftedBreaker()).not.toBeNull();

  failWrite();
  await flushUpdates(300);
  expect(queryLiftedBreaker()).toBeNull();
  expect(screen.getByText('Could not save; nothing was changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: FRIDGE })).toBeOnTheScreen();
});

it('renders during a drag only when the target slot changes', async () => {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={createFakeServices([createHome()])} />
    </Profiler>,
  );
  await flushUpdates();
  await openProject('Test home');
  await openPanel();
  const { x, y } = getGridPoint('Slot 8, empty');
  const finger = await liftBreaker('b1', getGridPoint(FRIDGE));
  await finger.moveTo({ x, y });

  onRender.mockClear();
  for (let offset = -20; offset <= 20; offset += 4) await finger.moveTo({ x: x + offset, y: y + offset });
  expect(onRender).toHaveBeenCalledTimes(0);

  await finger.moveTo(getGridPoint('Slot 10, empty'));
  expect(onRender).toHaveBeenCalledTimes(1);
});
