-- A counter row instead of a sequence, because a rolled-back transaction must leave no gap.
CREATE TABLE receipt_counters (
    year integer PRIMARY KEY,
    last_number integer NOT NULL
);

-- The amounts of a receipt never change. A correction is a new receipt that replaces it.
CREATE TABLE receipts (
    number text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions,
    replaces_number text UNIQUE REFERENCES receipts,
    is_current boolean NOT NULL DEFAULT true,
    issued_at timestamptz NOT NULL,
    energy_kwh numeric NOT NULL,
    duration_seconds integer NOT NULL,
    energy_eur numeric NOT NULL,
    time_eur numeric NOT NULL,
    discount_eur numeric NOT NULL,
    refund_eur numeric NOT NULL,
    total_eur numeric NOT NULL CHECK (total_eur = energy_eur + time_eur - discount_eur - refund_eur),
    -- NULL when the standard rate of the station's country is not known.
    vat_pct numeric,
    vat_eur numeric,
    seller_name text NOT NULL,
    seller_address text NOT NULL,
    seller_vat_id text NOT NULL
);

CREATE UNIQUE INDEX receipts_one_current ON receipts (session_id) WHERE is_current;
CREATE INDEX receipts_session ON receipts (session_id);
