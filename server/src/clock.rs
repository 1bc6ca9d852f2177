//! The source of the current time for every time-dependent rule.

use std::sync::Arc;

use chrono::{DateTime, SubsecRound, Utc};

#[derive(Clone)]
pub struct Clock(Arc<dyn Fn() -> DateTime<Utc> + Send + Sync>);

impl Clock {
    pub fn new(read_time: impl Fn() -> DateTime<Utc> + Send + Sync + 'static) -> Self {
        Self(Arc::new(read_time))
    }

    pub fn system() -> Self {
        Self::new(Utc::now)
    }

    /// Returns the time in whole milliseconds, the precision that PostgreSQL, OCPI and OCPP all keep.
    pub fn now(&self) -> DateTime<Utc> {
        (self.0)().trunc_subsecs(3)
    }
}
