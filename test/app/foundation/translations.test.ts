import { resources } from "@/locales";

/** Maps each key to the sorted placeholders of its text. */
function listPlaceholders(node) {
  if (typeof node === "string") return (node.match(/{{.+?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test.each(["de", "es", "fr", "it", "nl"])(
  "%s has the keys and placeholders of English",
  (language) => {
    expect(listPlaceholders(resources[language])).toEqual(
      listPlaceholders(resources.en),
    );
  },
);
