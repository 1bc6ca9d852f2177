mod deletion;
mod deletion_page;
mod export;
pub mod fixtures;
