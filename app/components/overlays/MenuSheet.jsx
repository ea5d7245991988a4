import { View } from "react-native";
import ListRow from "../ui/ListRow";
import Sheet from "./Sheet";

/** Each of `actions` holds ListRow props. */
export default function MenuSheet({ title, actions, closeSheet }) {
  function handleAction({ onPress }) {
    closeSheet();
    onPress();
  }
  return (
    <Sheet title={title}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => handleAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
