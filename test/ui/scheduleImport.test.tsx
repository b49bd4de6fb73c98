import { fireEvent, screen } from '@testing-library/react-native';

import type { ProjectDocument } from '../../src/domain/model/document';
import { createFakeServices, createPickedFile } from '../fakes/createFakeServices';
import { enterText, flushUpdates, launchApp, launchProject, pressButton } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { listBreakerLines, readSchedule } from '../support/scheduleImport';

const SIMPLE_SCHEDULE = 'Breaker,Label,Amps\n3,Den,15';

async function pickFile(content: string | Uint8Array, documents: ProjectDocument[] = []) {
  const services = await launchApp(createFakeServices(documents));
  const save = jest.spyOn(services.projectStore, 'save');
  services.filePicker.pickFile.mockResolvedValueOnce(createPickedFile('lake_cabin.csv', content));
  await pressButton('Import file');
  const listStoredBreakers = () =>
    services.projectStore.listDocuments().map((document) => listBreakerLines({ document }));
  return { save, listStoredBreakers };
}

async function answerQuestion(optionName: string | RegExp) {
  await pressButton(/^Answer \d+ question/);
  await pressButton(optionName);
}

async function previewSimpleSchedule() {
  const picked = await pickFile(SIMPLE_SCHEDULE);
  await answerQuestion(/^Odd and even/);
  return picked;
}

it('imports a schedule as a new project and opens it', async () => {
  const { listStoredBreakers } = await pickFile(readSchedule('two-sided-semicolon.csv'));
  await answerQuestion(/^Odd and even/);
  await answerQuestion('Yes, one two-pole breaker');
  await pressButton('Import');
  expect(screen.getByRole('heading', { name: 'Lake cabin' })).toBeOnTheScreen();
  expect(listStoredBreakers()).toEqual([
    ['1/3 Cooktop 40', '2 Café lights 15', '4 Laundry 20', '6 Attic fan', '7 Well pump 20'],
  ]);
});

it('draws the panel and offers no import while a question is open', async () => {
  await pickFile(SIMPLE_SCHEDULE);
  expect(screen.getByLabelText(/^Breaker 3, Den, 15 amps/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('gives the reason for a row that is not imported', async () => {
  await pickFile(readSchedule('two-sided-semicolon.csv'));
  await pressButton('Not imported, 1');
  expect(screen.getByText('Slot 8 is marked blank but has an amperage.')).toBeOnTheScreen();
});

it('writes once in all, even for a double tap', async () => {
  const { save } = await previewSimpleSchedule();
  const button = screen.getByRole('button', { name: 'Import' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(save).toHaveBeenCalledTimes(1);
});

it('undoes an import into a new project', async () => {
  const { listStoredBreakers } = await previewSimpleSchedule();
  await pressButton('Import');
  await pressButton('Undo');
  expect(listStoredBreakers()).toEqual([[]]);
});

it('keeps the preview for another attempt after a failed write', async () => {
  const { save, listStoredBreakers } = await previewSimpleSchedule();
  save.mockResolvedValueOnce({ status: 'failed' });
  await pressButton('Import');
  expect(screen.getByText('Could not save; changes kept in form')).toBeOnTheScreen();
  await pressButton('Import');
  expect(listStoredBreakers()).toEqual([['3 Den 15']]);
});

it('applies a corrected column meaning', async () => {
  const { listStoredBreakers } = await previewSimpleSchedule();
  await pressButton('Columns, 3');
  await pressButton(/^Amps, /);
  await pressButton('Leave out');
  await pressButton('Import');
  expect(listStoredBreakers()).toEqual([['3 Den']]);
});

it('asks before discarding answers', async () => {
  await previewSimpleSchedule();
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('imports into a project that the user picks', async () => {
  const { listStoredBreakers } = await pickFile(SIMPLE_SCHEDULE, [new HomeBuilder().addBranch(1).build()]);
  await pressButton(/^Import into/);
  await pressButton('Test home');
  await answerQuestion('Main Panel');
  await pressButton('Import');
  expect(listStoredBreakers()).toEqual([['1 20', '3 Den 15']]);
});

it('adds pasted cells to the open project, which is the only destination', async () => {
  const { getStoredDocument } = await launchProject(new HomeBuilder().build());
  await pressButton('Project menu');
  await pressButton('Add from a spreadsheet');
  await enterText('Spreadsheet cells', 'Room\tDevice\tBreaker\nKitchen\tFridge\t9');
  await pressButton('Preview');
  expect(screen.queryByRole('button', { name: /^Import into/ })).toBeNull();
  await answerQuestion('Main Panel');
  await pressButton('Import');
  expect(getStoredDocument().devices).toMatchObject([{ name: 'Fridge', roomId: 'Kitchen' }]);
});

it('says how to save a workbook', async () => {
  await pickFile(new Uint8Array([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00]));
  expect(screen.getByText(/CSV UTF-8/)).toBeOnTheScreen();
});
