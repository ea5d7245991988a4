import { useStore } from "zustand";
import Toolbar from "../ui/Toolbar";

/** An action's `runAction(photoIds)` resolves to true to end the selection. */
export default function SelectionToolbar({ selectionStore, actions }) {
  const { selectedIds, endSelection } = useStore(selectionStore);
  const boundActions = actions.map(({ runAction, ...action }) => ({
    ...action,
    onPress: async () => {
      if (await runAction([...selectedIds])) endSelection();
    },
  }));
  return <Toolbar actions={boundActions} isDisabled={selectedIds.size === 0} />;
}
