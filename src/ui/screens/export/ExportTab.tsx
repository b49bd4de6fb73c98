import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { writePdfFile } from '../../../app/pdfThunks';
import { getFeedGraph } from '../../../domain/feedGraph/buildFeedGraph';
import { layOutPdf, type PdfKind } from '../../../formats/pdf/pdfChoice';
import { ActionButton } from '../../components/ActionButton';
import { FooterBar, ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { Tile } from '../../components/Tile';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useFileSharing } from '../../hooks/useFileSharing';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { DataFileRows } from './DataFileRows';
import { NothingToPrint } from './NothingToPrint';
import { PDF_KINDS } from './pdfKinds';
import { PdfOptionRows } from './PdfOptionRows';
import { PdfPreviewCard } from './PdfPreviewCard';
import { usePdfOptions } from './usePdfOptions';

const PDF_SHARING_KEY = 'pdf';
/** The window width, divided by the font scale, that four tiles in a row need. */
const MIN_FOUR_COLUMN_WIDTH = 320;

export function ExportTab(): JSX.Element {
  const dispatch = useAppDispatch();
  const sharing = useFileSharing();
  const { kind, choice, changeOptions } = usePdfOptions();
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? '25%' : '50%';
  const isCreatingPdf = sharing.activeKey === PDF_SHARING_KEY;

  function exportPdf(): void {
    if (!choice) return;
    const thunk = writePdfFile((document, context) => layOutPdf(getFeedGraph(document), context, choice));
    sharing.shareFile(PDF_SHARING_KEY, () => dispatch(thunk));
  }

  return (
    <View style={layoutStyles.fill}>
      <ScrollBody>
        <View role="radiogroup" aria-label="PDF to export" style={styles.tiles}>
          {(Object.keys(PDF_KINDS) as PdfKind[]).map((tileKind) => (
            <View key={tileKind} style={[styles.tile, { width: tileWidth }]}>
              <Tile
                role="radio"
                // Two lines in every tile keep the icons level.
                label={PDF_KINDS[tileKind].name.replace(' ', '\n')}
                accessibilityLabel={PDF_KINDS[tileKind].name}
                icon={PDF_KINDS[tileKind].icon}
                isSelected={tileKind === kind}
                onPress={() => changeOptions({ kind: tileKind })}
              />
            </View>
          ))}
        </View>
        {choice ? (
          <>
            <PdfPreviewCard choice={choice} />
            <PdfOptionRows choice={choice} onChange={changeOptions} />
          </>
        ) : (
          <NothingToPrint kind={kind} />
        )}
        <SectionHeading title="Project file and spreadsheets" />
        <DataFileRows {...sharing} />
      </ScrollBody>
      <FooterBar>
        <ActionButton
          label={isCreatingPdf ? 'Preparing the PDF…' : 'Export PDF'}
          tone="primary"
          icon={Share2}
          isBusy={isCreatingPdf}
          isDisabled={!choice || (sharing.activeKey !== null && !isCreatingPdf)}
          onPress={exportPdf}
        />
      </FooterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { padding: spacing.xs },
});
