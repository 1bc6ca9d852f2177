CREATE TYPE rfid_format AS ENUM ('keyfob', 'minicard');
CREATE TYPE rfid_order_status AS ENUM ('ordered', 'shipped', 'delivered', 'activated');

CREATE TABLE rfid_orders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    format rfid_format NOT NULL,
    address jsonb NOT NULL,
    status rfid_order_status NOT NULL DEFAULT 'ordered',
    -- The chip's UID in upper-case hex digits, assigned at shipment.
    token_uid text CONSTRAINT rfid_orders_token_uid_unique UNIQUE,
    blocked_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((status = 'ordered') = (token_uid IS NULL))
);

CREATE INDEX rfid_orders_user_id ON rfid_orders (user_id);
