import { parseDecimal } from "@/lib/parseDecimal";

test.each([
  ["77", 77],
  ["18,5", 18.5],
  ["18.5", 18.5],
  [" 7, ", 7],
  [",5", 0.5],
])("parses %j as %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", "abc", "1.234,5", "1e3", "0x10", "1 2"])(
  "refuses %j",
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);
