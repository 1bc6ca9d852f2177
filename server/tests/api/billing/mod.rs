mod cards;
mod fees;
pub mod fixtures;
mod webhooks;
