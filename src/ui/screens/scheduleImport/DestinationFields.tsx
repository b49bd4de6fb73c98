import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';

import { openProject } from '../../../app/projectThunks';
import { selectProject, selectProjectSummaries } from '../../../app/selectors';
import { MAX_PROJECT_NAME_LENGTH } from '../../../domain/model/limits';
import type { ProjectSummary } from '../../../domain/model/projectSummary';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../dialogs/ToastHost';
import { useDialogs } from '../../dialogs/useDialogs';
import { FormTextField } from '../../editors/form/FormFields';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import type { ScheduleForm } from './useScheduleForm';

interface DestinationFieldsProps {
  readonly editor: ScheduleForm;
  readonly isFixed: boolean;
}

export function DestinationFields({
  editor: { form, isNewProject },
  isFixed,
}: DestinationFieldsProps): JSX.Element {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { chooseItem } = useDialogs();
  const summaries = useAppSelector(selectProjectSummaries);
  const openedProject = useAppSelector(selectProject);

  async function chooseDestination(): Promise<void> {
    const choice = await chooseItem<ProjectSummary | 'new'>({
      title: 'Import into',
      items: [
        { label: 'A new project', value: 'new', icon: Plus, isSelected: isNewProject },
        ...summaries.map((summary) => ({
          label: summary.name,
          detail: summary.addressLabel,
          value: summary,
          icon: House,
          isSelected: !isNewProject && summary.id === openedProject.id,
        })),
      ],
    });
    if (choice === undefined) return;
    if (choice !== 'new') {
      const { status } = await dispatch(openProject(choice.id));
      if (status !== 'loaded') return showToast({ message: `Could not open ${choice.name}`, isError: true });
      // The name field is about to be hidden, and must not fail validation unseen.
      form.resetField('projectName');
    }
    form.setValue('isNewProject', choice === 'new');
  }

  return (
    <>
      {summaries.length > 0 && (
        <RowGroup>
          <ListRow
            title="Import into"
            value={isNewProject ? 'A new project' : openedProject.name}
            onPress={isFixed ? undefined : chooseDestination}
          />
        </RowGroup>
      )}
      {isNewProject && (
        <FormTextField
          control={form.control}
          name="projectName"
          label="Name of the new project"
          autoCapitalize="words"
          invalidMessage={`Enter a name of up to ${MAX_PROJECT_NAME_LENGTH} characters`}
        />
      )}
    </>
  );
}
