import { listFilingTargets } from "../library/folders";
import useLibraryQuery from "./useLibraryQuery";

export default function useFilingTargets() {
  return useLibraryQuery(["filingTargets"], listFilingTargets);
}
