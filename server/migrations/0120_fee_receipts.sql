-- Numbered in one series with `receipts`. A correction is a new receipt that replaces the last.
CREATE TABLE fee_receipts (
    number text PRIMARY KEY,
    bill_id uuid NOT NULL REFERENCES bills,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    replaces_number text UNIQUE REFERENCES fee_receipts,
    is_current boolean NOT NULL DEFAULT true,
    issued_at timestamptz NOT NULL,
    description text NOT NULL,
    fee_eur numeric NOT NULL,
    -- Less than fee_eur after a refund.
    total_eur numeric NOT NULL,
    vat_country_code text NOT NULL,
    -- NULL when the standard rate of vat_country_code is not known.
    vat_pct numeric,
    vat_eur numeric,
    seller_name text NOT NULL,
    seller_address text NOT NULL,
    seller_vat_id text NOT NULL
);

CREATE UNIQUE INDEX fee_receipts_one_current ON fee_receipts (bill_id) WHERE is_current;
CREATE INDEX fee_receipts_user ON fee_receipts (user_id);
