// The certified OpenID Connect provider `oidc-provider` on loopback. Any password signs in, and
// the login is the e-mail address. An address that starts with "unverified" is not verified.
import OidcProvider from "oidc-provider";
import { z } from "zod";

import { LOOPBACK_HOST } from "../stack/addresses";

const settings = z
  .object({
    PORT: z.coerce.number(),
    CLIENT_ID: z.string(),
    CLIENT_SECRET: z.string(),
    REDIRECT_URL: z.url(),
  })
  .parse(process.env);

const provider = new OidcProvider(`http://${LOOPBACK_HOST}:${settings.PORT}`, {
  clients: [
    {
      client_id: settings.CLIENT_ID,
      client_secret: settings.CLIENT_SECRET,
      redirect_uris: [settings.REDIRECT_URL],
    },
  ],
  claims: { email: ["email", "email_verified"], profile: ["name"] },
  pkce: { required: () => true },
  findAccount: (_context, email) => ({
    accountId: email,
    claims: () => ({
      sub: email,
      email,
      email_verified: !email.startsWith("unverified"),
      name: email.split("@")[0],
    }),
  }),
});

// The provider's development pages import a web font, which must not be fetched.
provider.use(async (context, next) => {
  context.set("Content-Security-Policy", "style-src 'unsafe-inline'");
  await next();
});

provider.listen(settings.PORT, LOOPBACK_HOST);
