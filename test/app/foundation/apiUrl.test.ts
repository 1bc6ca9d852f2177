import { parseApiUrl } from "@/api/apiUrl";

test("removes a trailing slash", () => {
  expect(parseApiUrl("https://api.example.com/", { requireHttps: true })).toBe(
    "https://api.example.com",
  );
});

test("refuses HTTP in a release build", () => {
  expect(() =>
    parseApiUrl("http://api.example.com", { requireHttps: true }),
  ).toThrow(/HTTPS/);
});

test("accepts HTTP in development", () => {
  expect(parseApiUrl("http://127.0.0.1:3000", { requireHttps: false })).toBe(
    "http://127.0.0.1:3000",
  );
});

test.each([undefined, "", "api.example.com"])(
  "names the setting when it is %j",
  (value) => {
    expect(() => parseApiUrl(value, { requireHttps: false })).toThrow(
      /EXPO_PUBLIC_API_URL/,
    );
  },
);
