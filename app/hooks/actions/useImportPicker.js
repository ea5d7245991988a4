import { useNavigation } from "@react-navigation/native";
import { useLibrary } from "../../context/libraryContext";
import { withErrorToast } from "../../context/toastStore";
import { pickAssets } from "../../library/importing/importAssets";

/** Returns a handler that opens the system picker, then the Import screen. */
export default function useImportPicker() {
  const library = useLibrary();
  const navigation = useNavigation();
  return withErrorToast(async () => {
    const assets = await pickAssets(library);
    if (assets.length > 0) navigation.navigate("Import", { assets });
  });
}
