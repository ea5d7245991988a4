import { ACCEPTED_OUTCOMES, runSearchCase } from "../../dev/score/cases";
import cases from "./cases.json";

test.each(cases)("$kind: $query on $text is $expect", async (searchCase) => {
  expect(ACCEPTED_OUTCOMES[searchCase.expect]).toContain(
    await runSearchCase(searchCase),
  );
});
