//! Client for the Hyperswitch API.

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {}

pub struct CardProcessor {}

impl CardProcessor {
    pub fn new(_settings: &crate::settings::Settings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
