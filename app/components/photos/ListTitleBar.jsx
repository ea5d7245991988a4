import { formatCount } from "../../utils/format";
import TitleBar from "../ui/TitleBar";
import SelectButton from "./SelectButton";

export default function ListTitleBar({ title, pages, selection, children }) {
  const photoCount = pages.firstPage?.totalCount ?? 0;
  return (
    <TitleBar
      title={title}
      subtitle={photoCount > 0 ? formatCount(photoCount, "photo") : null}
    >
      {photoCount > 0 && <SelectButton onPress={selection.startSelection} />}
      {children}
    </TitleBar>
  );
}
