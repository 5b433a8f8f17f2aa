import type { ReactElement } from 'react';

import type { Action } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { waitForModalDismissal } from '../../../context/modalDismissal';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** Closes before it runs the chosen action, which may therefore open a sheet or a system screen. */
export function ActionMenu({ title, subtitle, actions, onClose }: ActionMenuProps): ReactElement {
  async function runAction(action: MenuAction): Promise<void> {
    onClose();
    await waitForModalDismissal();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup isPlain>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : undefined}
            subtitle={action.description}
            disabled={action.disabled}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
