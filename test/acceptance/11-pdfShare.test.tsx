import { launchProject, openTab, pressButton } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { getHtmlText } from '../support/pdfContext';

it('opens the share sheet with a PDF that lists the label and amperage of each slot', async () => {
  const home = new HomeBuilder({}, { slotCount: 6 })
    .addBranch(1, { label: 'Range', amps: 40, poles: 2 })
    .addBranch(2, { label: 'Kitchen counter', amps: 20 })
    .addBranch(4, { label: 'Hall lights', amps: 15 });
  const { services } = await launchProject(home.build());
  await openTab('Export');

  await pressButton('Export PDF');

  expect(services.sharedFiles).toMatchObject([
    { name: 'Test home - Breaker map - Main Panel.pdf', mimeType: 'application/pdf' },
  ]);
  expect(getHtmlText(services.sharedFiles[0]!.text)).toContain(
    '1 3 Range 40 A 2 Kitchen counter 20 A 4 Hall lights 15 A 5 6',
  );
});
