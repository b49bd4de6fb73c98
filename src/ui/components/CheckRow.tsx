import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { JSX } from 'react';

import { colors } from '../theme/colors';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

export function CheckRow({ isChecked, onChange, ...rowProps }: CheckRowProps): JSX.Element {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        isChecked ? (
          <SquareCheck size={24} color={colors.accent} />
        ) : (
          <Square size={24} color={colors.textSecondary} />
        )
      }
    />
  );
}
