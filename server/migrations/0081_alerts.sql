CREATE TABLE alert_settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    enabled boolean NOT NULL,
    radius_km double precision NOT NULL CHECK (radius_km BETWEEN 1 AND 20),
    -- Empty means any.
    connector_types connector_type[] NOT NULL,
    -- The driver's last position, rounded. The three columns are NULL together.
    lat double precision,
    lon double precision,
    position_updated_at timestamptz,
    -- Keeps a driver at the hourly limit out of the index, and so out of every fan-out.
    is_at_limit boolean NOT NULL DEFAULT false,
    CHECK (num_nulls(lat, lon, position_updated_at) IN (0, 3))
);

CREATE INDEX alert_settings_area_index ON alert_settings
USING gist (create_search_box(lat, lon, radius_km * 1000))
WHERE enabled AND NOT is_at_limit AND position_updated_at IS NOT NULL;

CREATE TABLE station_watches (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    station_id uuid NOT NULL REFERENCES stations,
    -- Empty means any.
    connector_types connector_type[] NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, station_id)
);

CREATE INDEX station_watches_station_id_index ON station_watches (station_id);

-- Kept for one hour, for the limits.
CREATE TABLE sent_alerts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    station_id uuid NOT NULL REFERENCES stations,
    is_for_watch boolean NOT NULL,
    sent_at timestamptz NOT NULL
);

CREATE INDEX sent_alerts_user_id_index ON sent_alerts (user_id);
