import { generateKeyPairSync, verify } from "node:crypto";

type Algorithm = "ES256" | "RS256";

/** The keys are in PEM form. */
export interface SigningKeys {
  algorithm: Algorithm;
  privateKey: string;
  publicKey: string;
}

interface DecodedJwt {
  header: Record<string, unknown>;
  claims: Record<string, unknown>;
}

export function generateSigningKeys(algorithm: Algorithm): SigningKeys {
  const { privateKey, publicKey } =
    algorithm === "ES256"
      ? generateKeyPairSync("ec", { namedCurve: "P-256" })
      : generateKeyPairSync("rsa", { modulusLength: 2048 });
  return {
    algorithm,
    privateKey: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    publicKey: publicKey.export({ type: "spki", format: "pem" }).toString(),
  };
}

/** Returns `undefined` unless `jwt` was signed with `keys`. */
export function verifyJwt(
  jwt: string,
  keys: SigningKeys,
): DecodedJwt | undefined {
  const [header = "", claims = "", signature = ""] = jwt.split(".");
  const signatureBytes = Buffer.from(signature, "base64url");
  const isSigned =
    signatureBytes.length >= 64 &&
    verify(
      "sha256",
      Buffer.from(`${header}.${claims}`),
      { key: keys.publicKey, dsaEncoding: "ieee-p1363" },
      signatureBytes,
    );
  if (!isSigned) return undefined;

  const decoded = {
    header: decodeSegment(header),
    claims: decodeSegment(claims),
  };
  return decoded.header.alg === keys.algorithm ? decoded : undefined;
}

function decodeSegment(segment: string): Record<string, unknown> {
  return JSON.parse(Buffer.from(segment, "base64url").toString());
}
