-- A device with its own OCPP connection. An own-platform station has one or more.
CREATE TABLE ocpp_chargers (
    identity text PRIMARY KEY,
    station_id uuid NOT NULL,
    -- SHA-256 of the Basic authentication password.
    password_hash bytea NOT NULL,
    has_dc_connector boolean NOT NULL,
    -- Whether the metering configuration has been sent. It is sent once.
    is_configured boolean NOT NULL DEFAULT false,
    -- The connection that serves the charger, on any instance. Null while it is offline.
    connection_id uuid,
    last_seen_at timestamptz
);

CREATE INDEX ocpp_chargers_station_id ON ocpp_chargers (station_id);

CREATE TABLE ocpp_points (
    identity text NOT NULL REFERENCES ocpp_chargers ON DELETE CASCADE,
    -- The connectorId in OCPP 1.6 and the evseId in 2.0.1.
    number integer NOT NULL,
    point_id uuid NOT NULL UNIQUE,
    -- The connector whose price and power apply to a start by RFID token.
    token_connector_id uuid NOT NULL,
    PRIMARY KEY (identity, number)
);

-- The last reported statuses. A charger does not repeat them when it reconnects.
CREATE TABLE ocpp_statuses (
    identity text NOT NULL REFERENCES ocpp_chargers ON DELETE CASCADE,
    -- 0 stands for the whole charger.
    point_number integer NOT NULL,
    connector_number integer NOT NULL,
    status point_status NOT NULL,
    PRIMARY KEY (identity, point_number, connector_number)
);

CREATE TABLE ocpp_remote_starts (
    -- The remoteStartId in OCPP 2.0.1.
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE,
    identity text NOT NULL,
    point_number integer NOT NULL,
    -- Generated for this start, and valid for one transaction.
    id_tag text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE ocpp_transactions (
    -- The transactionId in OCPP 1.6.
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    identity text NOT NULL,
    -- What makes repeated messages one transaction: the transactionId in OCPP 2.0.1, and the
    -- content of StartTransaction in 1.6.
    charger_key text NOT NULL,
    point_number integer,
    id_tag text,
    remote_start_id integer,
    session_id uuid UNIQUE,
    is_refused boolean NOT NULL DEFAULT false,
    started_at timestamptz,
    meter_start_wh numeric,
    ended_at timestamptz,
    meter_stop_wh numeric,
    is_faulted boolean NOT NULL DEFAULT false,
    UNIQUE (identity, charger_key)
);

CREATE INDEX ocpp_transactions_point ON ocpp_transactions (identity, point_number, id);
