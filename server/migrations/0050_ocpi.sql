-- A roaming partner: a charge point operator or a hub. Its id is the source id of its stations.
CREATE TABLE ocpi_partners (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL UNIQUE,
    -- SHA-256 of a token that is valid only for the versions and credentials modules.
    registration_token_hash bytea UNIQUE,
    -- SHA-256 of the token that the partner sends. Null unless the partner is registered.
    inbound_token_hash bytea UNIQUE,
    outbound_token text,
    -- Some partners expect the token without Base64.
    expects_raw_token boolean NOT NULL,
    versions_url text,
    -- The partner's endpoint URLs by module identifier.
    module_urls jsonb NOT NULL DEFAULT '{}',
    is_hub boolean NOT NULL DEFAULT false,
    last_contact_at timestamptz,
    is_lost boolean NOT NULL DEFAULT false,
    poll_due_at timestamptz,
    -- Sessions and CDRs updated before this time have been pulled.
    polled_until timestamptz,
    tokens_pushed_until timestamptz,
    pull_due_at timestamptz,
    last_pull_finished_at timestamptz
);

CREATE TABLE ocpi_parties (
    -- Country code and party id in upper case, as in NL*ABC.
    party text CONSTRAINT ocpi_parties_one_partner PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES ocpi_partners,
    name text NOT NULL
);

-- The position of an unfinished pull of Tariffs and Locations, committed with each page.
CREATE TABLE ocpi_pulls (
    partner_id uuid PRIMARY KEY REFERENCES ocpi_partners,
    started_at timestamptz NOT NULL,
    -- The next page of each module; null when the module is complete.
    tariffs_url text,
    locations_url text
);

-- The documents below are the partner's JSON, kept as the base for PATCH and GET requests.
-- Their ids are in upper case, because OCPI compares them without regard to case.

CREATE TABLE ocpi_tariffs (
    partner_id uuid NOT NULL REFERENCES ocpi_partners,
    id text NOT NULL,
    party text NOT NULL,
    document text NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (partner_id, id, party)
);

CREATE TABLE ocpi_locations (
    station_id uuid PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES ocpi_partners,
    tariff_ids text[] NOT NULL,
    document text NOT NULL,
    received_at timestamptz NOT NULL
);

CREATE INDEX ocpi_locations_tariff_ids ON ocpi_locations USING gin (tariff_ids);

-- Permission for one charging session, given by a start command or a real-time authorisation.
CREATE TABLE ocpi_authorizations (
    -- Also the authorization_reference that the partner repeats in its Session and CDR.
    session_id uuid PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES ocpi_partners,
    party text NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    token_uid text NOT NULL,
    station_id uuid NOT NULL,
    point_id uuid NOT NULL,
    -- The id of the partner's Session, in its original case, once it has arrived.
    partner_session_id text,
    created_at timestamptz NOT NULL
);

CREATE INDEX ocpi_authorizations_token_uid ON ocpi_authorizations (token_uid, created_at);
CREATE INDEX ocpi_authorizations_partner_session_id ON ocpi_authorizations (upper(partner_session_id));
CREATE INDEX ocpi_authorizations_user_id ON ocpi_authorizations (user_id);

CREATE TABLE ocpi_sessions (
    partner_id uuid NOT NULL REFERENCES ocpi_partners,
    party text NOT NULL,
    id text NOT NULL,
    document text NOT NULL,
    PRIMARY KEY (partner_id, party, id)
);

CREATE TABLE ocpi_cdrs (
    partner_id uuid NOT NULL REFERENCES ocpi_partners,
    party text NOT NULL,
    id text NOT NULL,
    -- Null when the CDR matches no authorisation of ours.
    session_id uuid,
    document text NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (partner_id, party, id)
);
