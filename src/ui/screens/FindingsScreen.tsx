import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { View } from 'react-native';

import { selectUnitsLabel } from '../../app/selectors';
import { CATEGORY_BY_FINDING_CODE } from '../../domain/wiringRules/finding';
import { listFindings } from '../../domain/wiringRules/listFindings';
import { describeFinding, FINDING_CATEGORY_NAMES } from '../../formats/text/findingText';
import { formatCount } from '../../formats/text/quantityText';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { RowGroup } from '../components/Card';
import { EmptyMessage } from '../components/EmptyMessage';
import { ListRow } from '../components/ListRow';
import { ScreenFrame } from '../components/ScreenFrame';
import { SectionHeading } from '../components/SectionHeading';
import { VirtualList } from '../components/VirtualList';
import { useAppSelector, useFeedGraph } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';
import { useOpenEntity } from '../navigation/useOpenEntity';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';

const CATEGORY_ICONS = {
  wiring: { icon: TriangleAlert, iconColor: colors.warning },
  information: { icon: Info, iconColor: colors.link },
  map_gap: { icon: MapPinOff, iconColor: colors.textSecondary },
};

export function FindingsScreen({ navigation }: RootScreenProps<'Findings'>): JSX.Element {
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const openEntity = useOpenEntity();
  const findings = listFindings(graph);
  const categories = findings.map(({ code }) => CATEGORY_BY_FINDING_CODE[code]);
  return (
    <ScreenFrame
      title="Worth checking"
      subtitle={findings.length > 0 ? formatCount(findings.length, 'item') : undefined}
    >
      <VirtualList
        data={findings}
        renderItem={({ item: finding, index }) => {
          const category = CATEGORY_BY_FINDING_CODE[finding.code];
          const { title, detail } = describeFinding(graph, finding, unitsLabel);
          return (
            <View style={[layoutStyles.stack, layoutStyles.listItem]}>
              {category !== categories[index - 1] && (
                <SectionHeading title={FINDING_CATEGORY_NAMES[category]} />
              )}
              <RowGroup>
                <ListRow
                  title={title}
                  subtitle={detail}
                  {...CATEGORY_ICONS[category]}
                  onPress={() => openEntity(finding.item)}
                />
              </RowGroup>
            </View>
          );
        }}
        ListHeaderComponent={
          <AppText variant="caption" style={layoutStyles.listItem}>
            These checks read only what you recorded. They are not an inspection.
          </AppText>
        }
        ListEmptyComponent={
          <EmptyMessage
            icon={ClipboardCheck}
            title="Nothing stands out in the record"
            message="Add wire sizes to circuits and watts to devices, and more can be checked."
          >
            <ActionButton
              label="Open circuits"
              onPress={() => navigation.navigate('EntityList', { type: 'circuit' })}
            />
          </EmptyMessage>
        }
      />
    </ScreenFrame>
  );
}
