//! Decides the next step that brings a bill's payments to its total. No I/O.

use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "payment_kind", rename_all = "snake_case")]
pub enum PaymentKind {
    Preauthorisation,
    /// Captured at once.
    Charge,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "payment_status", rename_all = "snake_case")]
pub enum PaymentStatus {
    /// Committed here. The processor may or may not have received it.
    Requested,
    Authorised,
    Captured,
    Released,
    Declined,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Payment {
    pub id: String,
    pub kind: PaymentKind,
    pub status: PaymentStatus,
    pub amount_cents: i32,
    /// Captured, less the refunds that succeeded.
    pub net_cents: i32,
    pub customer_id: Option<Uuid>,
    pub provider_token: Option<String>,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Refund {
    pub id: String,
    pub payment_id: String,
    pub amount_cents: i32,
}

/// A bill with its payments, oldest first.
#[derive(Debug)]
pub struct Ledger {
    pub total_cents: Option<i32>,
    pub payments: Vec<Payment>,
    /// The refund whose outcome is not yet known.
    pub requested_refund: Option<Refund>,
}

#[derive(Debug, PartialEq)]
pub enum Step<'a> {
    SubmitPayment(&'a Payment),
    Capture {
        payment: &'a Payment,
        amount_cents: i32,
    },
    Release(&'a Payment),
    SubmitRefund(&'a Refund),
    CreateCharge {
        amount_cents: i32,
    },
    CreateRefund {
        payment: &'a Payment,
        amount_cents: i32,
    },
    /// Nothing remains until the total changes or the driver pays `unpaid_cents`.
    Finish {
        unpaid_cents: i32,
    },
}

impl Ledger {
    pub fn get_paid_cents(&self) -> i32 {
        self.payments.iter().map(|payment| payment.net_cents).sum()
    }

    /// Resolves every unknown outcome before it moves more money.
    pub fn plan_next_step(&self) -> Step<'_> {
        if let Some(payment) = self.find_payment(PaymentStatus::Requested) {
            return Step::SubmitPayment(payment);
        }
        if let Some(refund) = &self.requested_refund {
            return Step::SubmitRefund(refund);
        }
        let Some(total_cents) = self.total_cents else {
            return Step::Finish { unpaid_cents: 0 };
        };
        let due_cents = total_cents - self.get_paid_cents();
        if let Some(payment) = self.find_payment(PaymentStatus::Authorised) {
            return if due_cents > 0 {
                Step::Capture {
                    payment,
                    amount_cents: due_cents.min(payment.amount_cents),
                }
            } else {
                Step::Release(payment)
            };
        }
        if due_cents < 0
            && let Some(payment) = self.payments.iter().rfind(|payment| payment.net_cents > 0)
        {
            return Step::CreateRefund {
                payment,
                amount_cents: payment.net_cents.min(-due_cents),
            };
        }
        if due_cents > 0 && !self.is_last_charge_refused() {
            return Step::CreateCharge {
                amount_cents: due_cents,
            };
        }
        Step::Finish {
            unpaid_cents: due_cents,
        }
    }

    fn find_payment(&self, status: PaymentStatus) -> Option<&Payment> {
        self.payments
            .iter()
            .find(|payment| payment.status == status)
    }

    fn is_last_charge_refused(&self) -> bool {
        self.payments.last().is_some_and(|payment| {
            payment.kind == PaymentKind::Charge && payment.status != PaymentStatus::Captured
        })
    }
}

#[cfg(test)]
mod tests {
    use super::PaymentKind::{Charge, Preauthorisation};
    use super::PaymentStatus::{Authorised, Captured, Declined, Released, Requested};
    use super::*;

    fn create_ledger(
        total_cents: Option<i32>,
        payments: &[(PaymentKind, PaymentStatus, i32)],
    ) -> Ledger {
        let payments = payments
            .iter()
            .enumerate()
            .map(|(index, &(kind, status, net_cents))| Payment {
                id: index.to_string(),
                kind,
                status,
                amount_cents: 5_000,
                net_cents,
                customer_id: None,
                provider_token: None,
            })
            .collect();
        Ledger {
            total_cents,
            payments,
            requested_refund: None,
        }
    }

    #[test]
    fn keeps_the_hold_while_the_total_is_unknown() {
        let ledger = create_ledger(None, &[(Preauthorisation, Authorised, 0)]);

        assert_eq!(ledger.plan_next_step(), Step::Finish { unpaid_cents: 0 });
    }

    #[test]
    fn resolves_an_unknown_hold_even_when_nothing_is_due() {
        let ledger = create_ledger(Some(0), &[(Preauthorisation, Requested, 0)]);

        assert_eq!(
            ledger.plan_next_step(),
            Step::SubmitPayment(&ledger.payments[0])
        );
    }

    #[test]
    fn charges_separately_when_the_hold_has_expired() {
        let ledger = create_ledger(Some(800), &[(Preauthorisation, Released, 0)]);

        assert_eq!(
            ledger.plan_next_step(),
            Step::CreateCharge { amount_cents: 800 }
        );
    }

    #[test]
    fn does_not_repeat_a_declined_charge() {
        let ledger = create_ledger(
            Some(5_530),
            &[(Preauthorisation, Captured, 5_000), (Charge, Declined, 0)],
        );

        assert_eq!(ledger.plan_next_step(), Step::Finish { unpaid_cents: 530 });
    }

    #[test]
    fn refunds_no_more_than_the_latest_payment_holds() {
        let ledger = create_ledger(
            Some(4_000),
            &[(Preauthorisation, Captured, 5_000), (Charge, Captured, 530)],
        );

        let expected = Step::CreateRefund {
            payment: &ledger.payments[1],
            amount_cents: 530,
        };
        assert_eq!(ledger.plan_next_step(), expected);
    }
}
