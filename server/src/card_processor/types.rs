//! The fields of Hyperswitch's responses that the server reads.

use serde::Deserialize;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum PaymentStatus {
    RequiresPaymentMethod,
    RequiresConfirmation,
    RequiresCustomerAction,
    RequiresCapture,
    Succeeded,
    PartiallyCaptured,
    Failed,
    Cancelled,
    Expired,
    /// `processing`, or a status that waits for a manual review.
    #[serde(other)]
    Undecided,
}

impl PaymentStatus {
    /// Whether the payment waits for the cardholder.
    pub fn requires_cardholder(self) -> bool {
        matches!(
            self,
            Self::RequiresPaymentMethod | Self::RequiresConfirmation | Self::RequiresCustomerAction
        )
    }
}

#[derive(Debug, Deserialize)]
pub struct Payment {
    pub status: PaymentStatus,
    pub amount_received: Option<i32>,
    pub payment_method_id: Option<String>,
    pub payment_method_data: Option<PaymentMethodData>,
    pub payment_link: Option<PaymentLink>,
}

#[derive(Debug, Deserialize)]
pub struct PaymentMethodData {
    pub card: Option<Card>,
}

#[derive(Debug, Default, Deserialize)]
pub struct Card {
    pub card_network: Option<String>,
    pub last4: Option<String>,
}

#[derive(Debug, Deserialize)]
pub struct PaymentLink {
    pub link: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum RefundStatus {
    Succeeded,
    Failed,
    /// `pending` or `review`.
    #[serde(other)]
    Undecided,
}

#[derive(Debug, Deserialize)]
pub struct Refund {
    pub status: RefundStatus,
}

#[derive(Debug, Deserialize)]
pub struct WebhookEvent {
    pub content: WebhookContent,
}

#[derive(Debug, Deserialize)]
pub struct WebhookContent {
    pub object: WebhookObject,
}

/// A payment, a refund or another object. Only its `payment_id` is used, because events repeat
/// and arrive out of order.
#[derive(Debug, Deserialize)]
pub struct WebhookObject {
    pub payment_id: Option<String>,
}
