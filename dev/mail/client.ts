import { callApi } from "../http";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the mail that the stand-in at `mailUrl` received for `address`, oldest first. */
export function listMail(
  mailUrl: string,
  address: string,
): Promise<ReceivedMail[]> {
  return callApi(`${mailUrl}/messages?${new URLSearchParams({ to: address })}`);
}
