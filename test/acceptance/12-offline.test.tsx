import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, launchApp, openTab, pressButton } from '../support/appDriver';
import { listTraceNames, longPressButton } from '../support/homeDriver';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

it('creates, traces and exports while every network global throws', async () => {
  const throwOffline = jest.fn(() => {
    throw new Error('The network is unavailable');
  });
  for (const name of NETWORK_GLOBALS)
    Object.defineProperty(globalThis, name, { value: throwOffline, configurable: true, writable: true });
  const services = await launchApp(createFakeServices());

  await pressButton('Create');
  await enterText('Name', 'Cabin');
  const setupButtons = [
    'Save',
    'Add Main floor',
    'Next: Rooms',
    'Add Kitchen',
    'Next: Panels',
    'Add panel',
    'Save',
    'Next: Breakers',
    /^Fill empty slots/,
    'Next: Circuits',
    'Create one for each breaker',
    'Next: Devices',
    'Add to Kitchen',
    /^Circuit, /,
    /^Circuit 2, /,
    'Add Outlet',
    'Done',
    'Next: Review',
    'Finish',
  ];
  for (const name of setupButtons) await pressButton(name);
  await longPressButton(/^Outlet 1, /);
  const traceNames = listTraceNames();
  await pressButton('Back');
  await openTab('Export');
  await pressButton(/^Export project file/);
  await pressButton('Export PDF');

  expect(traceNames).toEqual(['Outlet 1', 'Circuit 2', 'Breaker 2 · Kitchen outlets', 'Main Panel']);
  expect(services.sharedFiles.map((file) => file.mimeType)).toEqual(['application/json', 'application/pdf']);
  expect(throwOffline).not.toHaveBeenCalled();
});
