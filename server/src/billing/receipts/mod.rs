//! The numbers and the page that all receipts share, and the receipts of fees.

mod canvas;
mod commands;
mod document;
mod fee_issuance;
mod fee_mail;
mod numbers;

pub(super) use self::commands::{ReceiptsCommand, run_command};
pub use self::document::{Block, ReceiptDocument, Row};
pub(super) use self::fee_issuance::{issue_fee_receipt, parse_vat_id};
pub(super) use self::fee_mail::SendFeeReceipt;
pub use self::numbers::allocate_receipt_number;
