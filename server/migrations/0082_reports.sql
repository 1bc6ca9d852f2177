CREATE TYPE problem_category AS ENUM (
    'not_charging', 'damaged', 'blocked', 'wrong_information', 'not_found', 'other'
);

CREATE TABLE problem_reports (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    station_id uuid NOT NULL REFERENCES stations,
    category problem_category NOT NULL,
    description text NOT NULL,
    -- Location in the object store.
    photo_path text,
    created_at timestamptz NOT NULL
);

CREATE INDEX problem_reports_user_id_index ON problem_reports (user_id, created_at);
