import type { JSX } from 'react';

import { selectSettings } from '../../../app/selectors';
import { listFindings } from '../../../domain/wiringRules/listFindings';
import { PAPER_NAMES } from '../../../formats/pdf/base/paper';
import { DOOR_CARD_SIZES, formatDoorCardSize, type DoorCardSize } from '../../../formats/pdf/doorCardPdf';
import type { PdfChoice } from '../../../formats/pdf/pdfChoice';
import { formatCount, joinDetails } from '../../../formats/text/quantityText';
import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import type { PdfOptionChanges } from './usePdfOptions';

interface PdfOptionRowsProps {
  readonly choice: PdfChoice;
  readonly onChange: (changes: PdfOptionChanges) => void;
}

export function PdfOptionRows({ choice, onChange }: PdfOptionRowsProps): JSX.Element {
  const graph = useFeedGraph();
  const { paperSize, preparerName } = useAppSelector(selectSettings);
  const navigator = useAppNavigator();
  const { chooseItem } = useDialogs();

  async function choosePanel(selectedId: string): Promise<void> {
    const items = graph.panels.map(({ id, name, slotCount, location }) => ({
      value: id,
      label: name,
      detail: joinDetails(formatCount(slotCount, 'slot'), graph.roomsById.get(location ?? '')?.name),
      isSelected: id === selectedId,
    }));
    const panelId = await chooseItem({ title: 'Which panel?', items });
    if (panelId) onChange({ panelId });
  }

  async function chooseCardSize(selectedSize: DoorCardSize): Promise<void> {
    const items = (Object.keys(DOOR_CARD_SIZES) as DoorCardSize[]).map((size) => {
      const { inches, centimeters } = formatDoorCardSize(size);
      return { value: size, label: inches, detail: centimeters, isSelected: size === selectedSize };
    });
    const message = 'Measure the free space inside the panel door. A larger card has larger type.';
    const cardSize = await chooseItem({ title: 'Card size', message, items });
    if (cardSize) onChange({ cardSize });
  }

  return (
    <RowGroup>
      {'panel' in choice && graph.panels.length > 1 && (
        <ListRow title="Panel" value={choice.panel.name} onPress={() => choosePanel(choice.panel.id)} />
      )}
      {choice.kind === 'door_card' && (
        <ListRow
          title="Card size"
          value={formatDoorCardSize(choice.cardSize).inches}
          onPress={() => chooseCardSize(choice.cardSize)}
        />
      )}
      {choice.kind === 'report' && (
        <CheckRow
          title="Include “Worth checking”"
          subtitle={formatCount(listFindings(graph).length, 'finding')}
          isChecked={choice.includesFindings}
          onChange={(includesFindings) => onChange({ includesFindings })}
        />
      )}
      <ListRow
        title="Paper and preparer"
        subtitle={joinDetails(PAPER_NAMES[paperSize], preparerName.trim() || 'No name yet')}
        onPress={() => navigator.navigate('Settings')}
      />
    </RowGroup>
  );
}
