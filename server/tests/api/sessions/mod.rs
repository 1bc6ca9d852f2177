mod concurrency;
pub mod fixtures;
mod history;
mod lifecycle;
mod live;
mod start;
mod tokens;
