import Undo2 from 'lucide-react-native/icons/undo-2';
import type { JSX } from 'react';

import { selectLastUndoEntry } from '../../app/selectors';
import { useAppSelector } from '../hooks/storeHooks';
import { useUndoEdit } from '../hooks/useCommitEdit';
import { IconButton } from './IconButton';

export function UndoButton(): JSX.Element {
  const canUndo = useAppSelector((state) => selectLastUndoEntry(state) !== undefined);
  const undo = useUndoEdit();
  return <IconButton icon={Undo2} label="Undo last change" isDisabled={!canUndo} onPress={() => undo()} />;
}
