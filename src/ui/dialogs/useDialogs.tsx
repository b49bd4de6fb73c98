import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';

import { ActionButton } from '../components/ActionButton';
import { RowGroup } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { colors } from '../theme/colors';
import { useShowDialog, type ShowDialog } from './DialogHost';
import { EntityPicker, type PickerRequest, type PickerResult } from './EntityPicker';
import { Sheet } from './Sheet';

interface MessageRequest {
  readonly title: string;
  readonly message?: string;
}

interface ConfirmRequest extends MessageRequest {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

export interface MenuItem<Value> {
  readonly label: string;
  readonly value: Value;
  readonly detail?: string;
  readonly icon?: LucideIcon;
  readonly isDestructive?: boolean;
  readonly isSelected?: boolean;
}

interface MenuRequest<Value> extends MessageRequest {
  /** False entries are omitted. */
  readonly items: readonly (MenuItem<Value> | false)[];
}

export interface Dialogs {
  readonly showDialog: ShowDialog;
  readonly showMessage: (request: MessageRequest) => Promise<void>;
  readonly confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves to the chosen item's value, or to undefined when the menu is dismissed. */
  readonly chooseItem: <Value>(request: MenuRequest<Value>) => Promise<Value | undefined>;
  /** Shows a menu whose values are functions, and calls the chosen one. */
  readonly showActionMenu: (request: MenuRequest<() => unknown>) => Promise<void>;
  readonly pickEntities: (request: PickerRequest) => Promise<PickerResult | undefined>;
}

function createDialogs(showDialog: ShowDialog): Dialogs {
  function showMessage(request: MessageRequest): Promise<void> {
    return showDialog<void>((close) => (
      <Sheet {...request} footer={<ActionButton label="OK" tone="primary" onPress={() => close()} />} />
    ));
  }

  async function confirm({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    ...texts
  }: ConfirmRequest): Promise<boolean> {
    const isConfirmed = await showDialog<boolean>((close) => (
      <Sheet
        {...texts}
        footer={
          <>
            <ActionButton
              label={confirmLabel}
              tone={isDestructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
            <ActionButton label={cancelLabel} onPress={() => close()} />
          </>
        }
      />
    ));
    return isConfirmed ?? false;
  }

  function chooseItem<Value>({ items, ...texts }: MenuRequest<Value>): Promise<Value | undefined> {
    return showDialog<Value>((close) => (
      <Sheet {...texts} footer={<ActionButton label="Cancel" onPress={() => close()} />}>
        <RowGroup>
          {items.map(
            (item, itemIndex) =>
              item && (
                <ListRow
                  key={itemIndex}
                  title={item.label}
                  subtitle={item.detail}
                  icon={item.icon}
                  iconColor={item.isDestructive ? colors.dangerText : undefined}
                  titleColor={item.isDestructive ? 'dangerText' : undefined}
                  trailing={item.isSelected ? <Check size={20} color={colors.accent} /> : null}
                  onPress={() => close(item.value)}
                />
              ),
          )}
        </RowGroup>
      </Sheet>
    ));
  }

  async function showActionMenu(request: MenuRequest<() => unknown>): Promise<void> {
    const action = await chooseItem(request);
    await action?.();
  }

  function pickEntities(request: PickerRequest): Promise<PickerResult | undefined> {
    return showDialog<PickerResult>((close) => <EntityPicker {...request} onClose={close} />);
  }

  return { showDialog, showMessage, confirm, chooseItem, showActionMenu, pickEntities };
}

export function useDialogs(): Dialogs {
  const showDialog = useShowDialog();
  return useMemo(() => createDialogs(showDialog), [showDialog]);
}
