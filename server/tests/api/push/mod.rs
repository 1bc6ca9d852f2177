mod apns;
mod fcm;
pub mod fixtures;
mod tokens;
