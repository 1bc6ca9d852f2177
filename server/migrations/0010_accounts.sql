CREATE TYPE language AS ENUM ('en', 'de', 'fr', 'it', 'es', 'nl');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and in lower case.
    email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
    is_email_verified boolean NOT NULL DEFAULT false,
    -- NULL for an account that signs in only through an identity provider.
    password_hash text,
    display_name text NOT NULL,
    language language NOT NULL DEFAULT 'en',
    deletion_requested_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE INDEX users_deletion_requested_at ON users (deletion_requested_at)
    WHERE deletion_requested_at IS NOT NULL;

-- One row per issued token. Deleting the row revokes the token.
CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX auth_sessions_user_id ON auth_sessions (user_id);

CREATE TYPE email_code_purpose AS ENUM ('verification', 'password_reset', 'deletion');

-- The latest code that was mailed to a user for each purpose.
CREATE TABLE email_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose email_code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- A user's accounts at OpenID Connect providers.
CREATE TABLE identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);

CREATE INDEX identities_user_id ON identities (user_id);

-- Provider sign-ins that have started. Only the app holds the PKCE verifier.
CREATE TABLE provider_sign_ins (
    state text PRIMARY KEY,
    code_challenge text NOT NULL UNIQUE,
    provider_id text NOT NULL,
    nonce text NOT NULL,
    return_url text NOT NULL,
    expires_at timestamptz NOT NULL
);
