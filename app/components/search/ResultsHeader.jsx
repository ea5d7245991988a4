import { View } from "react-native";
import { formatCount } from "../../utils/format";
import SelectButton from "../photos/SelectButton";
import AppText from "../ui/AppText";
import FilterChips from "./FilterChips";
import FilterOffer from "./FilterOffer";
import RecognitionStatus from "./RecognitionStatus";
import styles from "./ResultsHeader.styles";
import SuggestionRow from "./SuggestionRow";

export default function ResultsHeader({ search, selection }) {
  const { query, offers, suggestions } = search;
  const { totalCount, interpretation } = search.pages.firstPage ?? {};
  const otherOffers = offers.filter(
    ({ label }) => label !== interpretation?.label,
  );

  // A selection must not outlive the results that it was made in.
  function changeQuery(changes) {
    selection.selectionStore.getState().endSelection();
    search.updateQuery(changes);
  }

  return (
    <View>
      <FilterChips query={query} onChange={changeQuery} />
      {[interpretation, ...otherOffers].filter(Boolean).map((offer) => (
        <FilterOffer
          key={offer.label}
          offer={offer}
          isApplied={offer === interpretation}
          onPress={() => changeQuery(offer.query)}
        />
      ))}
      {totalCount > 0 && (
        <SuggestionRow suggestions={suggestions} onSelect={changeQuery} />
      )}
      <View style={styles.statusRow}>
        <View style={styles.status}>
          {totalCount > 0 && (
            <AppText role="heading" variant="heading" tone="muted">
              {formatCount(totalCount, "photo")}
            </AppText>
          )}
          <RecognitionStatus />
        </View>
        {totalCount > 0 && !selection.isSelecting && (
          <SelectButton onPress={selection.startSelection} />
        )}
      </View>
    </View>
  );
}
