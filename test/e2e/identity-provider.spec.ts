// One-tap sign-in through the API, against the real OpenID Connect provider of the stack.
import { randomUUID } from "node:crypto";

import { listMail } from "../../dev/mail/client";
import { expect, test, urls } from "./fixtures";

const RETURN_URL = `${urls.preview}/status`;

const createEmail = (prefix = "driver") =>
  `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

function startSignIn(page, returnUrl = RETURN_URL) {
  return page.request.post(`${urls.server}/auth/providers/start`, {
    data: { providerId: "example", returnUrl },
  });
}

function completeSignIn(page, data) {
  return page.request.post(`${urls.server}/auth/providers/complete`, { data });
}

/** Signs in on the provider's pages, and returns what the app would hold afterwards. */
async function authorize(page, email) {
  const { authorizationUrl, codeVerifier } = await (
    await startSignIn(page)
  ).json();
  await page.context().clearCookies();
  await page.goto(authorizationUrl);
  await page.getByPlaceholder("Enter any login").fill(email);
  await page.getByPlaceholder("and password").fill("any");
  await page.getByRole("button", { name: "Sign-in" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.waitForURL(`${RETURN_URL}?*`);
  return { code: new URL(page.url()).searchParams.get("code"), codeVerifier };
}

async function signIn(page, email) {
  return (await completeSignIn(page, await authorize(page, email))).json();
}

test("the first sign-in creates the account that the second one opens", async ({
  page,
}) => {
  const email = createEmail();

  const first = await signIn(page, email);
  const second = await signIn(page, email);

  expect(first.user).toMatchObject({
    email,
    isEmailVerified: true,
    hasPassword: false,
  });
  expect(second.user.id).toBe(first.user.id);
});

test("a code is useless with the verifier of another sign-in", async ({
  page,
}) => {
  const { code } = await authorize(page, createEmail());
  const { codeVerifier } = await (await startSignIn(page)).json();

  const response = await completeSignIn(page, { code, codeVerifier });

  expect((await response.json()).code).toBe("provider_sign_in_failed");
});

test("an identity joins an account that has verified the address", async ({
  page,
  createDriver,
}) => {
  const driver = await createDriver();
  await expect.poll(() => listMail(urls.mail, driver.email)).toHaveLength(1);
  const [mail] = await listMail(urls.mail, driver.email);
  await driver.callApi("POST", "/account/email-verification", {
    code: /\d{8}/.exec(mail.text)[0],
  });

  expect((await signIn(page, driver.email)).user.id).toBe(driver.id);
});

test("an identity does not join an account that has not verified the address", async ({
  page,
  createDriver,
}) => {
  const driver = await createDriver();

  expect((await signIn(page, driver.email)).code).toBe(
    "account_email_unverified",
  );
});

test("an address that the provider has not verified is refused", async ({
  page,
}) => {
  expect((await signIn(page, createEmail("unverified"))).code).toBe(
    "provider_email_unverified",
  );
});

test("a return address outside the app is refused", async ({ page }) => {
  const response = await startSignIn(page, "https://example.com/");

  expect((await response.json()).fields).toHaveProperty("returnUrl");
});
