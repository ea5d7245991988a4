import PhotoBrowser from "../components/photos/PhotoBrowser";
import ResultsHeader from "../components/search/ResultsHeader";
import SearchBar from "../components/search/SearchBar";
import SearchEmptyState from "../components/search/SearchEmptyState";
import SnippetCaption from "../components/search/SnippetCaption";
import Screen from "../components/ui/Screen";
import useAnnouncement from "../hooks/useAnnouncement";
import useSearch from "../hooks/useSearch";
import useSelection from "../hooks/useSelection";
import { SIZES } from "../theme";
import { formatCount } from "../utils/format";

function describeResults(firstPage) {
  if (!firstPage || firstPage.isIdle) return null;
  return firstPage.totalCount > 0
    ? formatCount(firstPage.totalCount, "photo")
    : "No matches.";
}

export default function SearchScreen() {
  const search = useSearch();
  const selection = useSelection();
  useAnnouncement(describeResults(search.pages.firstPage));
  return (
    <Screen avoidsKeyboard>
      <PhotoBrowser
        titleBar={
          <SearchBar
            text={search.query.text}
            onChangeText={(text) => search.updateQuery({ text })}
          />
        }
        pages={search.pages}
        selection={selection}
        minTileWidth={SIZES.largeTile}
        Caption={SnippetCaption}
        header={<ResultsHeader search={search} selection={selection} />}
        emptyState={<SearchEmptyState search={search} />}
      />
    </Screen>
  );
}
