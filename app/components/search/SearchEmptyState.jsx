import Button from "../ui/Button";
import StatusPanel from "../ui/StatusPanel";

export default function SearchEmptyState({ search }) {
  const { pages, suggestions, updateQuery, clearFilters } = search;
  if (pages.firstPage.isIdle) {
    return (
      <StatusPanel
        icon="search"
        title="Type what you remember"
        message="Half a word, a price, the end of a serial number, a folder or a month."
      />
    );
  }
  const message =
    suggestions.length > 0
      ? "Did you mean:"
      : "Try fewer words, or just the start of one.";
  return (
    <StatusPanel title="No matches." message={message}>
      {suggestions.map(({ label, text }) => (
        <Button
          key={text}
          icon="search"
          title={text}
          label={`Try ${label}`}
          onPress={() => updateQuery({ text })}
        />
      ))}
      {clearFilters && (
        <Button variant="plain" title="Clear filters" onPress={clearFilters} />
      )}
    </StatusPanel>
  );
}
