CREATE TABLE payment_methods (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider_token text NOT NULL UNIQUE,
    brand text NOT NULL,
    last4 text NOT NULL,
    is_default boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX payment_methods_user ON payment_methods (user_id);
CREATE UNIQUE INDEX payment_methods_one_default ON payment_methods (user_id) WHERE is_default;

CREATE TYPE card_setup_status AS ENUM ('pending', 'succeeded', 'failed');

-- One visit to the processor's hosted card page.
CREATE TABLE card_setups (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    processor_payment_id text NOT NULL UNIQUE,
    return_url text NOT NULL,
    status card_setup_status NOT NULL DEFAULT 'pending',
    payment_method_id uuid REFERENCES payment_methods ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX card_setups_user ON card_setups (user_id);

CREATE TYPE bill_kind AS ENUM ('session', 'fee');

-- What a driver owes for one session or fee. Settlement adds payments and refunds until their
-- sum equals total_cents.
CREATE TABLE bills (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    kind bill_kind NOT NULL,
    idempotency_key text UNIQUE,
    description text NOT NULL,
    payment_method_id uuid REFERENCES payment_methods ON DELETE SET NULL,
    -- NULL while the session runs.
    total_cents integer CHECK (total_cents >= 0),
    paid_cents integer NOT NULL DEFAULT 0,
    outstanding_cents integer NOT NULL DEFAULT 0 CHECK (outstanding_cents >= 0),
    -- When reconciliation resumes the settlement. NULL when no step remains.
    next_attempt_at timestamptz,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
CREATE INDEX bills_user ON bills (user_id);
CREATE INDEX bills_payment_method ON bills (payment_method_id);
CREATE INDEX bills_next_attempt ON bills (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TYPE payment_kind AS ENUM ('preauthorisation', 'charge');
-- A payment is 'requested' from before it is sent until the processor's answer is known.
CREATE TYPE payment_status AS ENUM ('requested', 'authorised', 'captured', 'released', 'declined');

CREATE TABLE payments (
    -- The processor's payment_id, which makes a repeated request harmless.
    id text PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    bill_id uuid NOT NULL REFERENCES bills,
    kind payment_kind NOT NULL,
    status payment_status NOT NULL DEFAULT 'requested',
    amount_cents integer NOT NULL CHECK (amount_cents > 0),
    captured_cents integer NOT NULL DEFAULT 0 CHECK (captured_cents BETWEEN 0 AND amount_cents),
    -- A copy of the card, erased with the account.
    customer_id uuid,
    provider_token text,
    card_brand text,
    card_last4 text,
    created_at timestamptz NOT NULL
);
CREATE INDEX payments_bill ON payments (bill_id);
CREATE UNIQUE INDEX payments_one_preauthorisation ON payments (bill_id) WHERE kind = 'preauthorisation';
CREATE UNIQUE INDEX payments_one_request ON payments (bill_id) WHERE status = 'requested';

CREATE TYPE refund_status AS ENUM ('requested', 'succeeded', 'failed');

CREATE TABLE refunds (
    -- The processor's refund_id.
    id text PRIMARY KEY,
    payment_id text NOT NULL REFERENCES payments,
    status refund_status NOT NULL DEFAULT 'requested',
    amount_cents integer NOT NULL CHECK (amount_cents > 0),
    created_at timestamptz NOT NULL
);
CREATE INDEX refunds_payment ON refunds (payment_id);
