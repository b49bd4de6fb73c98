import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type JSX } from 'react';

import { selectDocument } from '../../../app/selectors';
import { createEmptyDocument } from '../../../domain/model/document';
import { planImport } from '../../../formats/schedule/planImport';
import { describeTableError } from '../../../formats/schedule/scheduleText';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { PlanReview } from './PlanReview';
import type { ScheduleForm } from './useScheduleForm';

const EMPTY_DESTINATION = createEmptyDocument({
  id: 'preview',
  name: '',
  addressLabel: '',
  notes: '',
  setupStep: 0,
  createdAt: '',
  updatedAt: '',
});

interface ImportPreviewProps {
  readonly editor: ScheduleForm;
  readonly sourceName: string;
  readonly isDestinationFixed: boolean;
  /** Undefined for the text of a file. */
  readonly onEditText: (() => void) | undefined;
}

export function ImportPreview({
  editor,
  sourceName,
  isDestinationFixed,
  onEditText,
}: ImportPreviewProps): JSX.Element {
  const navigator = useAppNavigator();
  const { form, request, isNewProject, isSaving } = editor;
  const latestDestination = useAppSelector((state) =>
    isNewProject ? EMPTY_DESTINATION : selectDocument(state),
  );
  // The write changes the open project, and the preview must not plan again on top of its own result.
  const [destination, setDestination] = useState(latestDestination);
  if (!isSaving && destination !== latestDestination) setDestination(latestDestination);
  const result = useMemo(() => planImport(request, destination), [request, destination]);

  const headerProps = {
    title: 'Import spreadsheet',
    subtitle: sourceName,
    actions: onEditText && <IconButton icon={Pencil} label="Edit the pasted cells" onPress={onEditText} />,
  };
  if (result.status === 'planned') {
    return (
      <PlanReview
        plan={result}
        destination={destination}
        editor={editor}
        isDestinationFixed={isDestinationFixed}
        headerProps={headerProps}
      />
    );
  }
  return (
    <ScreenFrame {...headerProps}>
      <ScrollBody isCentered>
        <EmptyMessage icon={FileX} {...describeTableError(result.error)}>
          {request.answers.size > 0 && (
            <ActionButton label="Reset my choices" onPress={() => form.setValue('answers', [])} />
          )}
          <ActionButton
            label={onEditText ? 'Edit the cells' : 'Go back'}
            tone="primary"
            onPress={onEditText ?? (() => navigator.goBack())}
          />
        </EmptyMessage>
      </ScrollBody>
    </ScreenFrame>
  );
}
