export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the mail that the stand-in at `mailUrl` received for `address`, oldest first. */
export async function listMail(
  mailUrl: string,
  address: string,
): Promise<ReceivedMail[]> {
  const response = await fetch(
    `${mailUrl}/messages?${new URLSearchParams({ to: address })}`,
  );
  return (await response.json()) as ReceivedMail[];
}
