CREATE TYPE connector_type AS ENUM ('Type2', 'CCS', 'CHAdeMO', 'Schuko', 'Other');
CREATE TYPE current_type AS ENUM ('AC', 'DC');
CREATE TYPE point_status AS ENUM ('available', 'occupied', 'out_of_service', 'unknown');

-- In order of precedence when two sources describe the same station.
CREATE TYPE source_kind AS ENUM ('own_platform', 'partner', 'feed', 'register', 'directory');

CREATE TABLE station_sources (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    kind source_kind NOT NULL
);

-- The id is derived from the normalised operator name.
CREATE TABLE networks (
    id uuid PRIMARY KEY,
    name text NOT NULL
);

-- Retail prices in EUR, VAT included. They take precedence over the source's tariffs.
CREATE TABLE price_lists (
    network_id uuid NOT NULL REFERENCES networks,
    current_type current_type NOT NULL,
    price_per_kwh numeric(5, 4) NOT NULL CHECK (price_per_kwh BETWEEN 0 AND 5),
    price_per_min numeric(5, 4) NOT NULL CHECK (price_per_min BETWEEN 0 AND 1),
    PRIMARY KEY (network_id, current_type)
);

-- One row per record of a source. Ids are derived from the source's references, and rows are
-- unlisted rather than deleted, so that references to them survive any import.
--
-- Stations, points and connectors have no foreign keys to their parents. One function writes all
-- three, no parent is ever deleted, and the checks would nearly double the time of an import.
CREATE TABLE stations (
    id uuid PRIMARY KEY,
    source_id uuid NOT NULL,
    party text NOT NULL,
    reference text NOT NULL,
    name text NOT NULL,
    operator text,
    network_id uuid,
    address text NOT NULL,
    postal_code text,
    city text,
    country_code text NOT NULL,
    time_zone text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    -- OpenStreetMap `opening_hours` syntax.
    opening_hours text,
    on_highway boolean NOT NULL,
    -- OCPI `Facility` values.
    facilities text[] NOT NULL,
    host_name text,
    is_listed boolean NOT NULL DEFAULT true,
    merged_into_id uuid,
    -- The station under which this row's points are shown.
    primary_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(merged_into_id, id)) STORED,
    updated_at timestamptz NOT NULL
);

CREATE INDEX stations_primary_id_index ON stations (primary_id);
CREATE INDEX stations_position_index ON stations (lat, lon);

-- The fill factor leaves room for status updates within the same page.
CREATE TABLE charge_points (
    id uuid PRIMARY KEY,
    station_id uuid NOT NULL,
    reference text NOT NULL,
    evse_id text,
    -- `evse_id` in upper case without separators.
    evse_key text COLLATE "C",
    label text,
    is_listed boolean NOT NULL,
    is_duplicate boolean NOT NULL DEFAULT false,
    status point_status NOT NULL,
    status_updated_at timestamptz
) WITH (fillfactor = 90);

CREATE INDEX charge_points_station_id_index ON charge_points (station_id);
CREATE INDEX charge_points_evse_key_index ON charge_points (evse_key) WHERE evse_key IS NOT NULL;

-- NULL means unknown. The tariff columns are in EUR, VAT included.
CREATE TABLE connectors (
    id uuid PRIMARY KEY,
    charge_point_id uuid NOT NULL,
    reference text NOT NULL,
    connector_type connector_type,
    current_type current_type,
    power_kw double precision CHECK (power_kw > 0),
    tariff_per_kwh numeric(5, 4),
    tariff_per_min numeric(5, 4)
);

CREATE INDEX connectors_charge_point_id_index ON connectors (charge_point_id);

-- The last reading of the car that occupies a point.
CREATE TABLE car_readings (
    charge_point_id uuid PRIMARY KEY REFERENCES charge_points,
    soc_pct double precision NOT NULL CHECK (soc_pct BETWEEN 0 AND 100),
    power_kw double precision,
    read_at timestamptz NOT NULL
);

-- `station_id` is the station after merging; `source_station_id` is the source's own record.
CREATE VIEW visible_charge_points AS
SELECT
    charge_points.id,
    stations.primary_id AS station_id,
    stations.id AS source_station_id,
    stations.source_id,
    charge_points.reference,
    charge_points.evse_id,
    charge_points.evse_key,
    charge_points.label,
    charge_points.status,
    charge_points.status_updated_at
FROM charge_points
JOIN stations ON stations.id = charge_points.station_id
WHERE stations.is_listed AND charge_points.is_listed AND NOT charge_points.is_duplicate;

-- A station is listed only while it has a listed point.
CREATE VIEW visible_stations AS
SELECT * FROM stations WHERE is_listed AND merged_into_id IS NULL;

-- The connectors of visible points, with their retail price.
CREATE VIEW visible_connectors AS
SELECT
    connectors.id,
    connectors.charge_point_id,
    stations.primary_id AS station_id,
    stations.id AS source_station_id,
    station_sources.kind AS source_kind,
    charge_points.status,
    connectors.reference,
    connectors.connector_type,
    connectors.current_type,
    connectors.power_kw,
    coalesce(price_lists.price_per_kwh, connectors.tariff_per_kwh) AS price_per_kwh,
    coalesce(price_lists.price_per_min, connectors.tariff_per_min) AS price_per_min
FROM connectors
JOIN charge_points ON charge_points.id = connectors.charge_point_id
JOIN stations ON stations.id = charge_points.station_id
JOIN station_sources ON station_sources.id = stations.source_id
LEFT JOIN price_lists
    ON price_lists.network_id = stations.network_id
    AND price_lists.current_type = connectors.current_type
WHERE stations.is_listed AND charge_points.is_listed AND NOT charge_points.is_duplicate;
