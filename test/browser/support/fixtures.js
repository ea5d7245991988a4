import { test as baseTest, expect } from "@playwright/test";
import AppDriver from "../../../dev/node/AppDriver";

/** Every test fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  async app({ baseURL, context, page }, provideFixture) {
    const violations = [];
    context.on("console", (message) => {
      if (message.type() === "error") violations.push(message.text());
    });
    context.on("weberror", (webError) =>
      violations.push(webError.error().stack),
    );
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL)
        violations.push(request.url());
    });
    await provideFixture(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
