import { listFolders } from "../library/folders";
import useLibraryQuery from "./useLibraryQuery";

export default function useFolders() {
  return useLibraryQuery(["folders"], listFolders);
}
