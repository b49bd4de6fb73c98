import { useState, type JSX } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { ImportPreview } from './ImportPreview';
import { PasteEntry } from './PasteEntry';
import { useScheduleForm } from './useScheduleForm';

export function ScheduleImportScreen({ route: { params } }: RootScreenProps<'ScheduleImport'>): JSX.Element {
  const isPasted = params.text === undefined;
  const [isEditingText, setIsEditingText] = useState(isPasted);
  const editor = useScheduleForm(params);
  if (isEditingText) return <PasteEntry editor={editor} onContinue={() => setIsEditingText(false)} />;
  return (
    <ImportPreview
      editor={editor}
      sourceName={params.fileName ?? 'Pasted cells'}
      isDestinationFixed={params.projectId !== undefined}
      onEditText={isPasted ? () => setIsEditingText(true) : undefined}
    />
  );
}
