import type { JSX } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ENTITY_ICONS } from '../../components/icons';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useAppNavigator } from '../../navigation/routes';

/** Replaces a screen whose panel was deleted, or whose creation was undone, while it was open. */
export function MissingPanel(): JSX.Element {
  const navigator = useAppNavigator();
  return (
    <ScreenFrame title="Panel">
      <ScrollBody isCentered>
        <EmptyMessage
          icon={ENTITY_ICONS.panel}
          title="This panel is gone"
          message="It was deleted, or adding it was undone."
        >
          <ActionButton label="Go back" tone="primary" onPress={() => navigator.goBack()} />
        </EmptyMessage>
      </ScrollBody>
    </ScreenFrame>
  );
}
