import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Groups the digits as their country does. Returns a number that is not international unchanged. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Creates a `tel:` URL, which must not contain spaces. */
export function createCallUrl(phone: string): string {
  return `tel:${phone.replaceAll(" ", "")}`;
}
