import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';

import type { PdfKind } from '../../../formats/pdf/pdfChoice';
import { NO_PANELS_MESSAGE } from '../../../formats/pdf/report/reportPdf';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { useAppNavigator } from '../../navigation/routes';
import { PDF_KINDS } from './pdfKinds';

export function NothingToPrint({ kind }: { readonly kind: PdfKind }): JSX.Element {
  const navigator = useAppNavigator();
  const { name, icon } = PDF_KINDS[kind];
  if (kind === 'plate_labels') {
    return (
      <EmptyMessage
        icon={icon}
        title="No devices yet"
        message="Add outlets and switches, and each gets a label."
      >
        <ActionButton
          label="Open the map"
          onPress={() => navigator.navigate('ProjectHome', { screen: 'Map' })}
        />
      </EmptyMessage>
    );
  }
  return (
    <EmptyMessage
      icon={icon}
      title={NO_PANELS_MESSAGE}
      message={`Add a panel to print its ${name.toLowerCase()}.`}
    >
      <ActionButton label="Add panel" icon={Plus} onPress={() => navigator.navigate('PanelEditor', {})} />
    </EmptyMessage>
  );
}
