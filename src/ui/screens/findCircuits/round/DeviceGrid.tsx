import { useMemo, type JSX, type ReactElement } from 'react';
import { View } from 'react-native';

import { rankRooms } from '../../../../domain/circuitIdentification/likelyRooms';
import { groupByKey, splitIntoGroups } from '../../../../domain/collections';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { DEVICE_TYPE_NAMES } from '../../../../domain/model/recordDefaults';
import { DEVICE_TYPES, type Device, type DeviceType, type Room } from '../../../../domain/model/schemas';
import { DEVICE_ICONS } from '../../../components/icons';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextButton } from '../../../components/TextButton';
import { TileGrid, useTileColumnCount } from '../../../components/Tile';
import { VirtualList } from '../../../components/VirtualList';
import { useDialogs } from '../../../dialogs/useDialogs';
import { useAppSelector } from '../../../hooks/storeHooks';
import { layoutStyles } from '../../../theme/layoutStyles';
import { AddTile, DeviceTile } from './DeviceTile';

type Cell = { kind: 'device'; deviceId: string } | { kind: 'add'; type: DeviceType };
type Row = { key: string; room: Room } & ({ kind: 'heading' } | { kind: 'tiles'; cells: Cell[] });

/** The types that one tap adds. The others are in a menu. */
const ADD_CELLS: readonly Cell[] = [
  { kind: 'add', type: 'outlet' },
  { kind: 'add', type: 'light' },
];

function hasSameDeviceIds(first: readonly Device[], second: readonly Device[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

function createRows(rooms: readonly Room[], devices: readonly Device[], columnCount: number): Row[] {
  const devicesByRoomId = groupByKey(devices, (device) => device.roomId);
  return rooms.flatMap((room): Row[] => {
    const deviceCells = (devicesByRoomId.get(room.id) ?? []).map(({ id }): Cell => ({
      kind: 'device',
      deviceId: id,
    }));
    const tileRows = splitIntoGroups([...deviceCells, ...ADD_CELLS], columnCount).map(
      (cells, rowIndex): Row => ({ kind: 'tiles', key: `${room.id}/${rowIndex}`, room, cells }),
    );
    return [{ kind: 'heading', key: room.id, room }, ...tileRows];
  });
}

interface DeviceGridProps {
  /** The graph at the start of the round. It fixes the order of the rooms, so that tiles never move away. */
  readonly graph: FeedGraph;
  readonly interrupterId: string;
  readonly header: ReactElement;
  readonly onToggle: (deviceId: string) => void;
  readonly onAdd: (room: Room, type: DeviceType) => void;
}

export function DeviceGrid({ graph, interrupterId, header, onToggle, onAdd }: DeviceGridProps): JSX.Element {
  const { chooseItem } = useDialogs();
  const columnCount = useTileColumnCount();
  const devices = useAppSelector((state) => state.entities.devices, hasSameDeviceIds);
  const rooms = useMemo(() => rankRooms(graph, interrupterId), [graph, interrupterId]);
  const rows = useMemo(() => {
    const otherDevices = devices.filter(({ id }) => id !== interrupterId);
    return createRows(rooms, otherDevices, columnCount);
  }, [rooms, devices, interrupterId, columnCount]);

  async function addOtherDevice(room: Room): Promise<void> {
    const type = await chooseItem({
      title: `What else lost power in ${room.name}?`,
      items: DEVICE_TYPES.map((value) => ({
        value,
        label: DEVICE_TYPE_NAMES[value],
        icon: DEVICE_ICONS[value],
      })),
    });
    if (type) onAdd(room, type);
  }

  function renderCell(room: Room, cell: Cell, cellIndex: number): JSX.Element {
    if (cell.kind === 'device') {
      return (
        <DeviceTile
          key={cellIndex}
          graph={graph}
          interrupterId={interrupterId}
          deviceId={cell.deviceId}
          onToggle={onToggle}
        />
      );
    }
    const label = `Add ${DEVICE_TYPE_NAMES[cell.type].toLowerCase()}`;
    return (
      <AddTile
        key={cellIndex}
        label={label}
        accessibilityLabel={`${label} in ${room.name}`}
        onPress={() => onAdd(room, cell.type)}
      />
    );
  }

  function renderRow(row: Row): JSX.Element {
    const { room } = row;
    if (row.kind === 'tiles') {
      return (
        <View style={layoutStyles.listItem}>
          <TileGrid>{row.cells.map((cell, cellIndex) => renderCell(room, cell, cellIndex))}</TileGrid>
        </View>
      );
    }
    const addButton = (
      <TextButton
        label="Add other…"
        accessibilityLabel={`Add another kind of device in ${room.name}`}
        onPress={() => addOtherDevice(room)}
      />
    );
    return <SectionHeading title={room.name} action={addButton} />;
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
    />
  );
}
