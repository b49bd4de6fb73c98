import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';

import { createProject } from '../../../app/projectThunks';
import { createSampleHome } from '../../../domain/sampleHome/createSampleHome';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ScrollBody } from '../../components/ScreenFrame';
import { useShowToast } from '../../dialogs/ToastHost';
import { describeSaveFailure } from '../../hooks/describeCommitFailure';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useAppNavigator } from '../../navigation/routes';

export function NoProjects(): JSX.Element {
  const dispatch = useAppDispatch();
  const navigator = useAppNavigator();
  const showToast = useShowToast();
  const { createId, getCurrentTime } = useServices();
  const { isRunning, run } = useExclusiveAction();

  async function openSampleHome(): Promise<void> {
    const result = await dispatch(
      createProject(createSampleHome({ createId, timestamp: getCurrentTime().toISOString() })),
    );
    if (result.status === 'saved') navigator.navigate('ProjectHome');
    else showToast({ message: describeSaveFailure(result), isError: true });
  }

  return (
    <ScrollBody isCentered>
      <EmptyMessage
        icon={House}
        title="No projects yet"
        message="Map a home once, and you will always know which breaker feeds what. Everything stays on this phone."
      >
        <ActionButton
          label="Create"
          tone="primary"
          icon={Plus}
          onPress={() => navigator.navigate('ProjectEditor', { isNew: true })}
        />
        <ActionButton
          label="Look around a sample home"
          isBusy={isRunning}
          onPress={() => run(openSampleHome)}
        />
      </EmptyMessage>
    </ScrollBody>
  );
}
