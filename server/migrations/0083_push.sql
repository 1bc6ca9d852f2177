CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- A device's token lives as long as its sign-in, so a device that signed out gets no notification.
CREATE TABLE push_tokens (
    auth_session_id uuid PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
    platform push_platform NOT NULL,
    token text NOT NULL UNIQUE,
    registered_at timestamptz NOT NULL
);
