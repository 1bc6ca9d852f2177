// One-tap sign-in through the API, against the real OpenID Connect provider of the stack.
import { listMail } from "../../dev/mail/client";
import { createEmail, signInAtProvider } from "./account-steps";
import { expect, test, urls } from "./fixtures";

const RETURN_URL = `${urls.preview}/status`;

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
  await signInAtProvider(page, email);
  await page.waitForURL(`${RETURN_URL}?*`);
  return { code: new URL(page.url()).searchParams.get("code"), codeVerifier };
}

async function getSignInResponse(page, email) {
  return (await completeSignIn(page, await authorize(page, email))).json();
}

test("the first sign-in creates the account that the second one opens", async ({
  page,
}) => {
  const email = createEmail();

  const first = await getSignInResponse(page, email);
  const second = await getSignInResponse(page, email);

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

  expect((await getSignInResponse(page, driver.email)).user.id).toBe(driver.id);
});

test("an identity does not join an account that has not verified the address", async ({
  page,
  createDriver,
}) => {
  const driver = await createDriver();

  expect((await getSignInResponse(page, driver.email)).code).toBe(
    "account_email_unverified",
  );
});

test("an address that the provider has not verified is refused", async ({
  page,
}) => {
  expect((await getSignInResponse(page, createEmail("unverified"))).code).toBe(
    "provider_email_unverified",
  );
});

test("a return address outside the app is refused", async ({ page }) => {
  const response = await startSignIn(page, "https://example.com/");

  expect((await response.json()).fields).toHaveProperty("returnUrl");
});
