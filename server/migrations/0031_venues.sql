CREATE TYPE venue_category AS ENUM ('hotel', 'restaurant', 'shop', 'other');
CREATE TYPE stop_kind AS ENUM ('food', 'coffee', 'toilets', 'shop', 'playground', 'park');

CREATE TABLE venues (
    id uuid PRIMARY KEY,
    -- NULL for OpenStreetMap venues; else the station whose own fields name this venue.
    source_station_id uuid REFERENCES stations,
    name text,
    -- NULL when the venue is not a business, and so cannot host a station.
    category venue_category CHECK (category IS NULL OR name IS NOT NULL),
    -- NULL when the venue is not suggested for a stop.
    stop_kind stop_kind,
    rating real,
    -- OpenStreetMap `opening_hours` syntax.
    hours text,
    time_zone text NOT NULL,
    country_code text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    -- From the position to the nearest side of a building or park.
    radius_m double precision NOT NULL
);

CREATE INDEX venues_position_index ON venues USING gist (point(lon, lat));
CREATE INDEX venues_source_station_id_index ON venues (source_station_id)
WHERE source_station_id IS NOT NULL;

CREATE TABLE motorway_service_areas (
    -- Of `point(lon, lat)` values.
    bounds box NOT NULL,
    road_number text
);

CREATE INDEX motorway_service_areas_bounds_index ON motorway_service_areas USING gist (bounds);

-- Derived data. A station without a row is not on a highway and has no host.
CREATE TABLE station_surroundings (
    station_id uuid PRIMARY KEY REFERENCES stations,
    on_highway boolean NOT NULL,
    road_number text,
    venue_id uuid REFERENCES venues ON DELETE SET NULL,
    is_hospitality boolean NOT NULL
);

CREATE INDEX station_surroundings_venue_id_index ON station_surroundings (venue_id);
