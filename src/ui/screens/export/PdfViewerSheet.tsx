import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type JSX } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PdfDocument } from '../../../formats/pdf/base/pageShell';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../dialogs/Sheet';
import { layoutStyles } from '../../theme/layoutStyles';
import { SCREEN_PADDING } from '../../theme/metrics';
import { PdfPage } from './PdfPage';

const ZOOM_FACTOR = 2;

interface PdfViewerSheetProps {
  readonly title: string;
  readonly pdf: PdfDocument;
  readonly onClose: () => void;
}

export function PdfViewerSheet({ title, pdf, onClose }: PdfViewerSheetProps): JSX.Element {
  const { pages, pageSize, fileName } = pdf;
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = (useWindowDimensions().width - 2 * SCREEN_PADDING) * (isZoomed ? ZOOM_FACTOR : 1);
  const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <AppText variant="label" aria-live="polite" style={[layoutStyles.fill, layoutStyles.centeredText]}>
        {pageLabel}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        color="link"
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );

  return (
    <Sheet
      title={title}
      footer={
        <>
          {controls}
          <ActionButton label="Close" onPress={onClose} />
        </>
      }
    >
      <ScrollView horizontal>
        <View
          accessible
          role="img"
          aria-label={`${title}, ${pageLabel}`}
          style={{ width, height: (width * pageSize.height) / pageSize.width }}
        >
          <PdfPage shapes={pages[pageIndex] ?? []} visibleSize={pageSize} />
        </View>
      </ScrollView>
      <AppText variant="caption">{fileName}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
});
