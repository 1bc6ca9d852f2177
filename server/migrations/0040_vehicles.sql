-- The catalogue, imported from Open EV Data.
CREATE TABLE vehicle_models (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    -- The name in lower-case ASCII letters and digits.
    search_text text NOT NULL,
    release_year integer,
    battery_kwh double precision NOT NULL,
    consumption_kwh_per_100km double precision NOT NULL,
    connector_types connector_type[] NOT NULL,
    max_ac_power_kw double precision NOT NULL,
    max_dc_power_kw double precision,
    -- [{"socPct", "powerKw"}], ascending from 0 to 100 percent.
    dc_charging_curve jsonb
);

CREATE TABLE vehicles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    model text NOT NULL,
    model_id uuid CONSTRAINT vehicles_model_exists REFERENCES vehicle_models,
    battery_kwh double precision NOT NULL,
    consumption_kwh_per_100km double precision NOT NULL,
    connector_types connector_type[] NOT NULL,
    max_dc_power_kw double precision,
    is_default boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX vehicles_user_id ON vehicles (user_id);
CREATE UNIQUE INDEX vehicles_one_default ON vehicles (user_id) WHERE is_default;
