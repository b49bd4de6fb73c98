import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { JSX } from 'react';

import { deleteAllData, updateSettings, type DeleteAllStatus } from '../../../app/projectThunks';
import { selectProjectSummaries, selectSettings } from '../../../app/selectors';
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from '../../../domain/model/limits';
import {
  MAX_PREPARER_NAME_LENGTH,
  MAX_UNITS_LABEL_LENGTH,
  type Settings,
} from '../../../domain/model/settings';
import { formatCount } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import type { ToastContent } from '../../dialogs/ToastCard';
import { useShowToast } from '../../dialogs/ToastHost';
import { useDialogs } from '../../dialogs/useDialogs';
import { ACTION_SAVE_FAILURE_MESSAGE } from '../../hooks/describeCommitFailure';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { SettingSheet, type TypedSetting } from './SettingSheet';
import { useBackup } from './useBackup';

const TYPED_SETTINGS: readonly TypedSetting[] = [
  {
    key: 'unitsLabel',
    label: 'Units label',
    explanation: 'Shown after every amperage, as in “20 A”.',
    invalidMessage: `Enter 1 to ${MAX_UNITS_LABEL_LENGTH} characters`,
    inputProps: { autoCapitalize: 'none', autoCorrect: false },
  },
  {
    key: 'defaultSlotCount',
    label: 'Default slot count',
    explanation: 'The number of slots that a new panel starts with.',
    invalidMessage: `Enter an even number from ${MIN_SLOT_COUNT} to ${MAX_SLOT_COUNT}`,
    inputProps: { inputMode: 'numeric' },
  },
  {
    key: 'preparerName',
    label: 'Preparer name',
    explanation: 'Your name or company, printed on PDFs.',
    invalidMessage: `Use up to ${MAX_PREPARER_NAME_LENGTH} characters`,
    inputProps: { autoCapitalize: 'words' },
  },
];

const PAPER_CHOICES = [
  { value: 'letter', label: 'US Letter' },
  { value: 'a4', label: 'A4' },
] as const;

const DELETE_ALL_TOASTS: Record<DeleteAllStatus, ToastContent> = {
  all_deleted: { message: 'All data was deleted' },
  projects_deleted: {
    message: 'Projects were deleted, but some settings or exported files remain. Try again.',
    isError: true,
  },
  failed: { message: 'Could not delete. Nothing was changed.', isError: true },
};

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): JSX.Element {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const projectCount = useAppSelector((state) => selectProjectSummaries(state).length);
  const showToast = useShowToast();
  const { confirm, showDialog } = useDialogs();
  const { isBackingUp, backUpProjects } = useBackup();

  async function changePaperSize(paperSize: Settings['paperSize']): Promise<void> {
    const { status } = await dispatch(updateSettings({ paperSize }));
    if (status === 'failed') showToast({ message: ACTION_SAVE_FAILURE_MESSAGE, isError: true });
  }

  async function confirmDeleteAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: `This deletes ${formatCount(projectCount, 'project')}, your settings and Busbar’s copies of exported files. It cannot be undone.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const status = await dispatch(deleteAllData());
    showToast(DELETE_ALL_TOASTS[status]);
    // Settings can be opened from inside a project, whose screens must not outlive it.
    if (status !== 'failed') navigation.popToTop();
  }

  return (
    <ScreenFrame title="Settings">
      <ScrollBody>
        <SectionHeading title="Panels and reports" />
        <RowGroup>
          {TYPED_SETTINGS.map((setting) => (
            <ListRow
              key={setting.key}
              title={setting.label}
              value={String(settings[setting.key] || 'Not set')}
              onPress={() =>
                showDialog((close) => <SettingSheet setting={setting} onClose={() => close()} />)
              }
            />
          ))}
        </RowGroup>
        <SegmentedControl
          label="Paper size"
          choices={PAPER_CHOICES}
          value={settings.paperSize}
          onChange={changePaperSize}
        />

        <SectionHeading title="Your data" />
        <Notice
          icon={Smartphone}
          message="Your data lives only on this phone"
          detail="Busbar has no account and no cloud, so a lost phone means lost projects. Keep a backup somewhere else, and restore it with Import file."
        />
        <ActionButton
          label="Back up all projects"
          tone="primary"
          icon={HardDriveDownload}
          isBusy={isBackingUp}
          isDisabled={projectCount === 0}
          onPress={backUpProjects}
        />

        <SectionHeading title="Safety" />
        <AppText variant="caption">
          Busbar reports what was recorded. It cannot tell whether a wire is live or the work is up to code,
          and no licensed electrician has reviewed its advice. Test before touching.
        </AppText>
        <TextButton label="Delete all data" icon={Trash2} color="dangerText" onPress={confirmDeleteAll} />
      </ScrollBody>
    </ScreenFrame>
  );
}
