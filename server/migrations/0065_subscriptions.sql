CREATE TABLE subscription_plans (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    network_id uuid NOT NULL REFERENCES networks,
    name text NOT NULL UNIQUE,
    discount_pct numeric NOT NULL CHECK (discount_pct > 0 AND discount_pct <= 100),
    monthly_eur numeric NOT NULL CHECK (monthly_eur > 0),
    is_offered boolean NOT NULL DEFAULT true
);

CREATE TYPE subscription_status AS ENUM ('active', 'cancelled', 'expired');

-- The network, discount and fee are copied from the plan, so a plan change affects new subscribers only.
CREATE TABLE subscriptions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan_id uuid NOT NULL REFERENCES subscription_plans,
    network_id uuid NOT NULL REFERENCES networks,
    discount_pct numeric NOT NULL,
    monthly_eur numeric NOT NULL,
    status subscription_status NOT NULL DEFAULT 'active',
    started_on date NOT NULL,
    -- 0 while the first payment is undecided; such a row gives no discount and is not listed.
    paid_month_count integer NOT NULL DEFAULT 0,
    -- Counted from the start, so that a subscription of the 31st returns to the 31st after February.
    renews_at date NOT NULL
        GENERATED ALWAYS AS ((started_on + make_interval(months => paid_month_count))::date) STORED,
    is_renewing boolean NOT NULL DEFAULT true,
    -- Declined payments for the month that is due, and the day of the last one.
    declined_count integer NOT NULL DEFAULT 0,
    declined_on date
);

CREATE UNIQUE INDEX subscriptions_one_per_network ON subscriptions (user_id, network_id)
    WHERE status = 'active';
CREATE INDEX subscriptions_user_id ON subscriptions (user_id);
CREATE INDEX subscriptions_renews_at ON subscriptions (renews_at) WHERE status = 'active';
