-- Routes that drivers have saved.
CREATE TABLE routes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    -- The planning request, with the car's figures and the chosen stops.
    request jsonb NOT NULL,
    distance_km double precision NOT NULL,
    duration_min double precision NOT NULL,
    -- [{"stationId", "arrivalSocPct", "chargeToPct"}]
    stops jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX routes_user_id ON routes (user_id);
CREATE INDEX routes_vehicle_id ON routes (vehicle_id);
