//! Monthly plans that discount charging on one network.

mod discounts;

pub use self::discounts::{Discount, Discounts, get_discounts};
