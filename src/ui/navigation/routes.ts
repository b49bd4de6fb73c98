import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TraceDirection } from '../../domain/feedGraph/feedNode';
import type { EntityType, ItemRef, RecordRef } from '../../domain/model/document';
import type { SlotPosition } from '../../domain/model/schemas';

export type ProjectTabParams = {
  Map: undefined;
  Panels: undefined;
  Trace: undefined;
  Troubleshoot: undefined;
  Export: undefined;
};

/** An editor edits the record with `id`. When there is none, it creates one, under `id` if given. */
interface EditorParams {
  id?: string;
}

export type RootStackParams = {
  Projects: undefined;
  Settings: undefined;
  ProjectEditor: { isNew: boolean };
  /** With `projectId`, the import starts with that project as its destination. */
  ScheduleImport: { text?: string; fileName?: string; projectId?: string };

  ProjectHome: NavigatorScreenParams<ProjectTabParams> | undefined;
  Setup: undefined;
  ProjectContents: undefined;
  EntityList: { type: EntityType };
  FloorOrder: undefined;
  Search: undefined;
  Findings: undefined;
  ItemTrace: { item: ItemRef; direction?: TraceDirection };

  FloorEditor: EditorParams;
  RoomEditor: EditorParams & { floorId?: string };
  DeviceEditor: EditorParams & { roomId?: string; circuitId?: string };
  JunctionBoxEditor: EditorParams & { roomId?: string };
  CircuitEditor: EditorParams & { breakerId?: string };
  PanelEditor: EditorParams;
  /** A new breaker requires `panelId`. */
  BreakerEditor: EditorParams & { panelId?: string; slot?: number; slotPosition?: SlotPosition };

  PanelDetail: { panelId: string; highlightedBreakerId?: string };
  BreakerList: { panelId: string };
  TroubleshootStart: { target?: RecordRef<'device' | 'room' | 'breaker'> };
  TroubleshootSession: { sessionId: string };
  FindCircuits: { breakerId?: string; deviceId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type AppNavigator = NativeStackNavigationProp<RootStackParams>;

export function useAppNavigator(): AppNavigator {
  return useNavigation<AppNavigator>();
}
