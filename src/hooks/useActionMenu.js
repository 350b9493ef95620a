import { MenuDialog } from '../components/dialogs/MenuDialog';
import { useDialog } from './useDialog';

/**
 * Returns `openActionMenu(title, actions)`, which shows a menu and calls the chosen action's `onSelect`. Its other
 * fields are `ListRow` props. A falsy entry of `actions` is skipped.
 */
export function useActionMenu() {
  const openDialog = useDialog();
  return async (title, actions) => {
    const availableActions = actions.filter(Boolean);
    const options = availableActions.map(({ onSelect, ...rowProps }, index) => ({ ...rowProps, value: index }));
    const selectedIndex = await openDialog(MenuDialog, { title, options });
    await availableActions[selectedIndex]?.onSelect();
  };
}
