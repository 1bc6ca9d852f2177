import { expect, test } from "./fixtures";

test("acceptance 10: a minicard ordered to a valid address is listed as ordered", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({ driver: await createDriver(), link: "ohmward://wallet" });
  await page.getByRole("button", { name: /Keyfob or minicard/ }).click();
  await page.getByRole("button", { name: "Order yours" }).click();

  await page.getByRole("radio", { name: "Minicard" }).click();
  await page.getByRole("button", { name: /^Deliver to/ }).click();
  await page.getByRole("radio", { name: "Netherlands" }).click();
  await page.getByLabel("Full name").fill("Test Driver");
  await page.getByLabel("Street and number").fill("Oudegracht 12");
  await page.getByLabel("Postcode").fill("3511ab");
  await page.getByLabel("Town or city").fill("Utrecht");
  await page.getByRole("button", { name: "Order minicard" }).click();

  await expect(
    page.getByText(/preparing it for Oudegracht 12, 3511 AB Utrecht/),
  ).toBeVisible();
  const getVisibleText = (text: string) =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  await expect(getVisibleText("Minicard")).toHaveCount(1);
  // The status badge and the first delivery step.
  await expect(getVisibleText("Ordered")).toHaveCount(2);
});
