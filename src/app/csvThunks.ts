import { createFileName } from '../formats/fileName';
import { serializeBreakerCsv, serializeDeviceCsv } from '../formats/schedule/exportCsv';
import type { ExportedFile } from '../platform/AppServices';
import { selectFeedGraph, selectProject } from './selectors';
import type { AppThunk } from './store';

const CSV_TABLES = {
  breakers: { name: 'Breakers', serialize: serializeBreakerCsv },
  devices: { name: 'Devices', serialize: serializeDeviceCsv },
};

/** Writes a table of the open project, after any pending edit. Rejects when the write fails. */
export function writeCsvFile(table: keyof typeof CSV_TABLES): AppThunk<ExportedFile> {
  return (_, getState, { services, enqueue }) =>
    enqueue(() => {
      const { name, serialize } = CSV_TABLES[table];
      return services.exportCache.writeTextFile(
        createFileName(selectProject(getState()).name, '.csv', name),
        serialize(selectFeedGraph(getState())),
        'text/csv',
      );
    });
}
