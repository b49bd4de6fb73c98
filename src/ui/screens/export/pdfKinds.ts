import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Tags from 'lucide-react-native/icons/tags';

import type { PdfKind } from '../../../formats/pdf/pdfChoice';
import { ENTITY_ICONS } from '../../components/icons';

interface PdfKindText {
  readonly name: string;
  readonly description: string;
  readonly icon: LucideIcon;
}

export const PDF_KINDS: Record<PdfKind, PdfKindText> = {
  breaker_map: {
    name: 'Breaker map',
    description: 'Each slot’s label, rating and rooms',
    icon: ENTITY_ICONS.panel,
  },
  report: { name: 'Full report', description: 'Every panel, circuit, room and note', icon: FileText },
  door_card: { name: 'Door card', description: 'Cut it out for the panel door', icon: Scissors },
  plate_labels: { name: 'Plate labels', description: 'A breaker number for each cover plate', icon: Tags },
};
