import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { loadStorage } from '../../../app/projectThunks';
import { selectProjectSummaries } from '../../../app/selectors';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { NoProjects } from './NoProjects';
import { ProjectList } from './ProjectList';
import { useFileImport } from './useFileImport';

function StorageError(): JSX.Element {
  const dispatch = useAppDispatch();
  return (
    <ScrollBody isCentered>
      <EmptyMessage
        icon={DatabaseZap}
        title="Could not read your projects"
        message="Nothing was changed or deleted. Check that the phone has free space."
      >
        <ActionButton label="Try again" tone="primary" onPress={() => dispatch(loadStorage())} />
      </EmptyMessage>
    </ScrollBody>
  );
}

export function ProjectsScreen({ navigation }: RootScreenProps<'Projects'>): JSX.Element {
  const status = useAppSelector((state) => state.projectList.status);
  const hasProjects = useAppSelector((state) => selectProjectSummaries(state).length > 0);
  const { isImporting, pickAndImport } = useFileImport();
  const isReady = status === 'ready';
  return (
    <ScreenFrame
      title="Busbar"
      leading={
        <View style={styles.logo}>
          <Zap size={24} color={colors.accent} />
        </View>
      }
      actions={
        isReady && (
          <>
            <IconButton
              icon={ClipboardPaste}
              label="Paste spreadsheet cells"
              onPress={() => navigation.navigate('ScheduleImport', {})}
            />
            <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
          </>
        )
      }
      footer={
        isReady && (
          <View style={layoutStyles.wrap}>
            <ActionButton
              label="Import file"
              icon={Import}
              isBusy={isImporting}
              onPress={pickAndImport}
              style={styles.footerButton}
            />
            {hasProjects && (
              <ActionButton
                label="New project"
                tone="primary"
                icon={Plus}
                onPress={() => navigation.navigate('ProjectEditor', { isNew: true })}
                style={styles.footerButton}
              />
            )}
          </View>
        )
      }
    >
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading projects"
          color={colors.accent}
          size="large"
          style={layoutStyles.fill}
        />
      )}
      {status === 'failed' && <StorageError />}
      {isReady && (hasProjects ? <ProjectList /> : <NoProjects />)}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  logo: { paddingHorizontal: spacing.md },
  footerButton: { flexGrow: 1 },
});
