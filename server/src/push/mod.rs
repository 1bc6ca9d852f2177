//! Push notifications through APNs and FCM.

mod apns;
mod bearer_token;
mod delivery;
mod fcm;
mod message;
mod tokens;

use std::path::PathBuf;
use std::time::Duration;

use graphile_worker::WorkerOptions;
use url::Url;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::delivery::enqueue_notifications;
pub use self::message::{PushMessage, PushSubject};

use self::apns::ApnsClient;
use self::fcm::FcmClient;
use crate::outbound::parse_secure_url;
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Address of the APNs environment for which the iOS app is signed. Enables iOS notifications.
    #[arg(long, env, value_parser = parse_secure_url)]
    pub apns_url: Option<Url>,

    /// The `.p8` signing key of the Apple developer team.
    #[arg(long, env)]
    pub apns_key_file: Option<PathBuf>,

    #[arg(long, env)]
    pub apns_key_id: Option<String>,

    #[arg(long, env)]
    pub apns_team_id: Option<String>,

    /// Bundle identifier of the iOS app.
    #[arg(long, env)]
    pub apns_topic: Option<String>,

    /// Address of the FCM HTTP v1 API. Enables Android notifications.
    #[arg(long, env, value_parser = parse_secure_url)]
    pub fcm_url: Option<Url>,

    /// The JSON key of a service account of the Firebase project.
    #[arg(long, env)]
    pub fcm_service_account_file: Option<PathBuf>,
}

pub struct PushSender {
    apns: Option<ApnsClient>,
    fcm: Option<FcmClient>,
}

impl PushSender {
    pub fn new(settings: &crate::settings::Settings) -> anyhow::Result<Self> {
        let settings = &settings.push;
        let apns = settings
            .apns_url
            .clone()
            .map(|url| ApnsClient::new(url, settings));
        let fcm = settings
            .fcm_url
            .clone()
            .map(|url| FcmClient::new(url, settings));
        Ok(Self {
            apns: apns.transpose()?,
            fcm: fcm.transpose()?,
        })
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        tokens::register_push_token,
        tokens::delete_push_token
    ))
}

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options
        .define_job::<delivery::DeliverNotification>()
        .define_batch_job::<delivery::DeliverAlert>()
}
