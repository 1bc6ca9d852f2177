-- Equirectangular approximation, within 0.1% up to 50 km.
CREATE FUNCTION get_distance_m(lat_a float8, lon_a float8, lat_b float8, lon_b float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 111195 * (point((lon_a - lon_b) * cosd((lat_a + lat_b) / 2), lat_a) <-> point(0, lat_b));

-- The box of `point(lon, lat)` values that contains the circle of `radius_m`.
CREATE FUNCTION create_search_box(lat float8, lon float8, radius_m float8)
RETURNS box LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN box(
    point(lon - radius_m / 111000 / greatest(cosd(lat), 0.01), lat - radius_m / 111000),
    point(lon + radius_m / 111000 / greatest(cosd(lat), 0.01), lat + radius_m / 111000)
);

CREATE TYPE place_kind AS ENUM ('city', 'street', 'postcode', 'address', 'station');

-- Cities come from GeoNames; streets and postcodes from OpenStreetMap.
CREATE TABLE places (
    id uuid PRIMARY KEY,
    kind place_kind NOT NULL CHECK (kind IN ('city', 'street', 'postcode')),
    name text NOT NULL,
    alternate_names text[] NOT NULL DEFAULT '{}',
    locality text,
    -- The postcodes of a street, separated by spaces.
    postcodes text,
    country_code text,
    population integer NOT NULL DEFAULT 0,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);

CREATE INDEX places_position_index ON places USING gist (point(lon, lat));

-- `street_id` has no foreign key: one import replaces both tables, and the check slows it.
CREATE TABLE addresses (
    street_id uuid NOT NULL,
    normalized_house_number text COLLATE "C" NOT NULL,
    house_number text NOT NULL,
    postcode text,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    PRIMARY KEY (street_id, normalized_house_number)
);

-- Bands of 0.001 degrees of latitude. A B-tree is much cheaper to fill than a GiST index.
CREATE INDEX addresses_position_index ON addresses ((floor(lat * 1000)::integer), lon);
