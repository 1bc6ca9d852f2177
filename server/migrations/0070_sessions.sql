CREATE TYPE session_state AS ENUM ('pending', 'charging', 'stopping', 'completed', 'failed');
CREATE TYPE session_failure_reason AS ENUM ('timeout', 'start_refused', 'station_error', 'cancelled');
CREATE TYPE session_meter_source AS ENUM ('sample', 'final_values', 'charge_record');
CREATE TYPE session_flag_reason AS ENUM (
    'implausible_energy', 'implausible_duration', 'conflicting_final_values', 'charge_record_credited'
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY REFERENCES bills,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    is_token_start boolean NOT NULL,
    requested_at timestamptz NOT NULL,

    -- A copy of the connector and its price. The session outlives both, so no foreign keys.
    station_id uuid NOT NULL,
    charge_point_id uuid NOT NULL,
    connector_id uuid NOT NULL,
    network_id uuid,
    is_own_platform boolean NOT NULL,
    station_name text NOT NULL,
    station_address text NOT NULL,
    country_code text NOT NULL,
    time_zone text NOT NULL,
    point_label text,
    connector_type connector_type,
    current_type current_type,
    rated_power_kw numeric,
    price_per_kwh numeric NOT NULL,
    price_per_min numeric NOT NULL,
    discount_pct numeric NOT NULL,
    plan_name text,

    -- The fields of `lifecycle::Progress`.
    state session_state NOT NULL DEFAULT 'pending',
    is_authorised boolean NOT NULL DEFAULT false,
    failure_reason session_failure_reason,
    stop_at_soc_pct integer,
    stop_at_cost_eur numeric,
    notify_at_soc_pct integer,
    refund_eur numeric NOT NULL DEFAULT 0,
    deadline_at timestamptz,
    confirmed_at timestamptz,
    stop_requested_at timestamptz,
    is_stop_overdue boolean NOT NULL DEFAULT false,
    finished_at timestamptz,
    started_at timestamptz,
    metered_at timestamptz,
    meter_source session_meter_source NOT NULL DEFAULT 'sample',
    energy_kwh numeric NOT NULL DEFAULT 0,
    power_kw numeric,
    start_soc_pct integer,
    soc_pct integer,
    power_samples jsonb NOT NULL DEFAULT '[]',

    flag_reason session_flag_reason,
    revision integer NOT NULL DEFAULT 0,

    UNIQUE (user_id, idempotency_key),
    CONSTRAINT sessions_running_have_deadline CHECK (state IN ('completed', 'failed') OR deadline_at IS NOT NULL)
);

CREATE UNIQUE INDEX sessions_one_per_user ON sessions (user_id) WHERE state IN ('pending', 'charging');
CREATE UNIQUE INDEX sessions_one_per_point ON sessions (charge_point_id) WHERE state IN ('pending', 'charging');
-- Ids are UUIDv7, so these two are in order of time.
CREATE INDEX sessions_user ON sessions (user_id, id);
CREATE INDEX sessions_station ON sessions (station_id, id);
CREATE INDEX sessions_vehicle ON sessions (vehicle_id) WHERE vehicle_id IS NOT NULL;
CREATE INDEX sessions_deadline ON sessions (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX sessions_flagged ON sessions (id) WHERE flag_reason IS NOT NULL;
