import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { JSX } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { selectSettings } from '../../../app/selectors';
import { PAPER_COLORS, PAPER_SIZES } from '../../../formats/pdf/base/paper';
import type { PdfChoice } from '../../../formats/pdf/pdfChoice';
import { formatCount } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppSelector } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { radius, spacing } from '../../theme/metrics';
import { PdfPage } from './PdfPage';
import { PDF_KINDS } from './pdfKinds';
import { PdfViewerSheet } from './PdfViewerSheet';
import { usePdfLayout } from './usePdfLayout';

const CROP_ASPECT_RATIO = 1.75;
const CROPPED_SIZES = {
  letter: { width: PAPER_SIZES.letter.width, height: PAPER_SIZES.letter.width / CROP_ASPECT_RATIO },
  a4: { width: PAPER_SIZES.a4.width, height: PAPER_SIZES.a4.width / CROP_ASPECT_RATIO },
};

/** Shows the top of the first page, and opens every page on a tap. */
export function PdfPreviewCard({ choice }: { readonly choice: PdfChoice }): JSX.Element {
  const pdf = usePdfLayout(choice);
  const { paperSize } = useAppSelector(selectSettings);
  const { showDialog } = useDialogs();
  const { name, description } = PDF_KINDS[choice.kind];
  const pagesText = pdf ? formatCount(pdf.pages.length, 'page') : 'preparing…';

  function openViewer(): void {
    if (pdf) showDialog<void>((close) => <PdfViewerSheet title={name} pdf={pdf} onClose={() => close()} />);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Preview ${name.toLowerCase()}, ${pagesText}`}
      aria-busy={!pdf}
      accessibilityHint={description}
      onPress={openViewer}
      style={({ pressed }) => [styles.card, pressed && layoutStyles.pressed]}
    >
      <View style={styles.well}>
        <View style={styles.paper}>
          {pdf?.pages[0] ? (
            <PdfPage shapes={pdf.pages[0]} visibleSize={CROPPED_SIZES[paperSize]} />
          ) : (
            <ActivityIndicator color={PAPER_COLORS.muted} />
          )}
        </View>
      </View>
      <View style={[layoutStyles.row, styles.caption]}>
        <View style={layoutStyles.fill}>
          <AppText variant="strong">
            {name} <AppText variant="caption">{pagesText}</AppText>
          </AppText>
          <AppText variant="caption">{description}</AppText>
        </View>
        <Maximize2 size={20} color={colors.link} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  well: { paddingTop: spacing.md, paddingHorizontal: spacing.md, backgroundColor: colors.surfaceRaised },
  paper: {
    aspectRatio: CROP_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: PAPER_COLORS.paper,
    pointerEvents: 'none',
  },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
