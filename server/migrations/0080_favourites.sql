CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    station_id uuid NOT NULL REFERENCES stations,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, station_id)
);
