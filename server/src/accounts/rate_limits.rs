//! Limits on guessing credentials and on sending mail.

use std::num::NonZeroU32;

use crate::rate_limit::{ClientAddress, RateLimit};
use crate::settings::Settings;

const PASSWORD_CHECKS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(10).unwrap();
const CODE_MAILS_PER_HOUR: NonZeroU32 = NonZeroU32::new(5).unwrap();

pub struct AuthRateLimits {
    pub requests_by_address: RateLimit<ClientAddress>,
    pub password_checks_by_email: RateLimit<String>,
    pub code_mails_by_email: RateLimit<String>,
}

impl AuthRateLimits {
    pub fn new(settings: &Settings) -> Self {
        Self {
            requests_by_address: RateLimit::per_minute(settings.auth_requests_per_minute),
            password_checks_by_email: RateLimit::per_minute(PASSWORD_CHECKS_PER_MINUTE),
            code_mails_by_email: RateLimit::per_hour(CODE_MAILS_PER_HOUR),
        }
    }
}
