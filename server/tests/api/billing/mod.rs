mod cards;
mod discounts;
mod fees;
pub mod fixtures;
mod receipts;
mod settlement;
mod webhooks;
