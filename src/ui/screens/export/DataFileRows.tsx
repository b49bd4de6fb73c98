import type { LucideIcon } from 'lucide-react-native';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { ActivityIndicator } from 'react-native';

import { writeCsvFile } from '../../../app/csvThunks';
import { writeProjectFile } from '../../../app/exportThunks';
import type { AppThunk } from '../../../app/store';
import { formatCount } from '../../../formats/text/quantityText';
import type { ExportedFile } from '../../../platform/AppServices';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useFeedGraph } from '../../hooks/storeHooks';
import type { FileSharing } from '../../hooks/useFileSharing';
import { colors } from '../../theme/colors';

interface DataFile {
  readonly title: string;
  readonly subtitle: string;
  readonly icon: LucideIcon;
  readonly isEmpty: boolean;
  readonly writeFile: () => AppThunk<ExportedFile>;
}

function describeCsvFile(table: 'breakers' | 'devices', rowCount: number): DataFile {
  return {
    title: `Export ${table} as CSV`,
    subtitle: rowCount > 0 ? `${formatCount(rowCount, 'row')} for a spreadsheet` : `No ${table} yet`,
    icon: FileSpreadsheet,
    isEmpty: rowCount === 0,
    writeFile: () => writeCsvFile(table),
  };
}

export function DataFileRows({ activeKey, shareFile }: FileSharing): JSX.Element {
  const dispatch = useAppDispatch();
  const graph = useFeedGraph();
  const files: DataFile[] = [
    {
      title: 'Export project file',
      subtitle: 'Everything, to import into Busbar',
      icon: FileBraces,
      isEmpty: false,
      writeFile: writeProjectFile,
    },
    describeCsvFile('breakers', graph.breakers.length),
    describeCsvFile('devices', graph.devices.length),
  ];
  return (
    <RowGroup>
      {files.map(({ title, subtitle, icon, isEmpty, writeFile }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={activeKey === title ? 'Preparing the file…' : subtitle}
          icon={icon}
          disabled={isEmpty || activeKey !== null}
          trailing={
            activeKey === title ? (
              <ActivityIndicator color={colors.link} />
            ) : (
              <Share2 size={20} color={colors.link} />
            )
          }
          onPress={() => shareFile(title, () => dispatch(writeFile()))}
        />
      ))}
    </RowGroup>
  );
}
