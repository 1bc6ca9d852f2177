/** The account that `npm run dev` creates, with a card and a vehicle. */
export const TEST_LOGIN = {
  email: "driver@example.com",
  password: "ohmward-dev",
};
