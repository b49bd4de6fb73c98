import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type JSX, type PropsWithChildren } from 'react';

import { colors } from '../theme/colors';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';

interface DisclosureProps {
  readonly title?: string;
  readonly summary?: string;
  /** Keeps the content visible, such as while it holds a field error. */
  readonly isForcedOpen?: boolean;
}

export function Disclosure({
  title = 'More details',
  summary,
  isForcedOpen,
  children,
}: PropsWithChildren<DisclosureProps>): JSX.Element {
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  if (isForcedOpen && !isToggledOpen) setIsToggledOpen(true);
  const Chevron = isToggledOpen ? ChevronUp : ChevronDown;
  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          value={isToggledOpen ? undefined : summary}
          accessibilityLabel={title}
          aria-expanded={isToggledOpen}
          trailing={<Chevron size={18} color={colors.accent} />}
          onPress={() => setIsToggledOpen(!isToggledOpen)}
        />
      </RowGroup>
      {isToggledOpen && children}
    </>
  );
}
