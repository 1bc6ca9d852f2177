import { readFileSync } from "node:fs";
import path from "node:path";

import escapeHtml from "escape-html";

import { TEST_CARDS, type TestCard } from "./test-cards";

type FieldName = "number" | "expiry" | "securityCode";
type FormValues = Partial<Record<FieldName, string>>;
type FormErrors = Partial<Record<FieldName, string[]>>;

const STYLE_SHEET = readFileSync(path.join(__dirname, "page.css"), "utf8");

const FIELDS: Record<
  FieldName,
  { label: string; placeholder: string; autocomplete: string }
> = {
  number: {
    label: "Card number",
    placeholder: "1234 1234 1234 1234",
    autocomplete: "cc-number",
  },
  expiry: {
    label: "Expiry date",
    placeholder: "MM/YY",
    autocomplete: "cc-exp",
  },
  securityCode: {
    label: "Security code",
    placeholder: "123",
    autocomplete: "cc-csc",
  },
};

const FILL_FORM_SCRIPT = `
  for (const button of document.querySelectorAll("[data-number]")) {
    button.addEventListener("click", () => {
      const { number, expiry, securityCode } = document.forms[0].elements;
      number.value = button.dataset.number;
      expiry.value = "12/" + ((new Date().getFullYear() + 3) % 100);
      securityCode.value = "123";
      for (const input of [number, expiry, securityCode]) {
        input.ariaInvalid = "false";
        input.nextElementSibling.textContent = "";
      }
      window.scrollTo({ top: 0, behavior: "smooth" });
    });
  }`;

function renderDocument(title: string, content: string): string {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <main>
          <header><strong>Ohmward</strong><span class="badge">Test mode</span></header>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

function renderField(
  name: FieldName,
  values: FormValues,
  errors: FormErrors,
): string {
  const { label, placeholder, autocomplete } = FIELDS[name];
  const error = errors[name]?.[0];
  return `<div class="field ${name}">
      <label for="${name}">${label}</label>
      <input id="${name}" name="${name}" value="${escapeHtml(values[name] ?? "")}" required
        inputmode="numeric" placeholder="${placeholder}" autocomplete="${autocomplete}"
        aria-invalid="${error !== undefined}" aria-describedby="${name}-error">
      <p class="error" id="${name}-error">${escapeHtml(error ?? "")}</p>
    </div>`;
}

function renderTestCard({ number, network, description }: TestCard): string {
  const groupedNumber = number.replace(/\d{4}(?=\d)/g, "$& ");
  return `<button type="button" data-number="${groupedNumber}">
      <strong>${groupedNumber}</strong><span>${network} · ${description}</span>
    </button>`;
}

export function renderCardPage(
  values: FormValues = {},
  errors: FormErrors = {},
): string {
  return renderDocument(
    "Add a card",
    `<p>Nothing is charged now. Ohmward can use this card when you charge your car.</p>
    <form method="post" class="panel">
      ${renderField("number", values, errors)}
      ${renderField("expiry", values, errors)}
      ${renderField("securityCode", values, errors)}
      <button class="primary">Save card</button>
    </form>
    <h2>Test cards</h2>
    <div class="test-cards">${Object.values(TEST_CARDS).map(renderTestCard).join("")}</div>
    <script>${FILL_FORM_SCRIPT}</script>`,
  );
}

export function renderAuthenticationPage(
  paymentId: string,
  card: TestCard,
): string {
  return renderDocument(
    "Confirm with your bank",
    `<p>3-D Secure: your bank asks whether Ohmward may save this card.</p>
    <form method="post" action="/pay/${paymentId}/authentication" class="panel">
      <dl>
        <dt>Merchant</dt><dd>Ohmward</dd>
        <dt>Card</dt><dd>${card.network} •••• ${card.number.slice(-4)}</dd>
        <dt>Amount</dt><dd>€0.00</dd>
      </dl>
      <button class="primary" name="decision" value="approve">Approve</button>
      <button class="secondary" name="decision" value="reject">Reject</button>
    </form>`,
  );
}

export function renderExpiredPage(): string {
  return renderDocument(
    "This link has expired",
    "<p>Go back to Ohmward and add your card again.</p>",
  );
}
