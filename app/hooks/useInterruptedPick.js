import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useLibrary } from "../context/libraryContext";
import { logDeferredFailure } from "../library/errors";
import { recoverPickedAssets } from "../library/importing/importAssets";

/** Continues an import if Android restarted the app behind the picker. */
export default function useInterruptedPick() {
  const library = useLibrary();
  const navigation = useNavigation();
  useEffect(() => {
    recoverPickedAssets(library).then((assets) => {
      if (assets.length > 0) navigation.navigate("Import", { assets });
    }, logDeferredFailure);
  }, [library, navigation]);
}
