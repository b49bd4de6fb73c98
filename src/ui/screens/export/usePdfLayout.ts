import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { selectProject, selectSettings } from '../../../app/selectors';
import type { PdfDocument } from '../../../formats/pdf/base/pageShell';
import { layOutPdf, type PdfChoice } from '../../../formats/pdf/pdfChoice';
import { useAppSelector, useFeedGraph, useVisibleSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';

/**
 * Returns the pages of `choice`, or null until they are laid out. Layout runs a frame after a change, so that
 * the tap shows first, and only while the tab is focused, so that edits on other screens do not pay for it.
 */
export function usePdfLayout(choice: PdfChoice): PdfDocument | null {
  const graph = useFeedGraph();
  const project = useVisibleSelector(selectProject);
  const settings = useAppSelector(selectSettings);
  const { getCurrentTime } = useServices();
  const isFocused = useIsFocused();
  const computeLayout = useCallback(
    () => layOutPdf(graph, { project, settings, createdAt: getCurrentTime() }, choice),
    [graph, project, settings, getCurrentTime, choice],
  );
  const [result, setResult] = useState<{ source: typeof computeLayout; pdf: PdfDocument }>();
  const isCurrent = result?.source === computeLayout;

  useEffect(() => {
    if (!isFocused || isCurrent) return;
    const frameId = requestAnimationFrame(() => setResult({ source: computeLayout, pdf: computeLayout() }));
    return () => cancelAnimationFrame(frameId);
  }, [isFocused, isCurrent, computeLayout]);

  return isCurrent ? result.pdf : null;
}
