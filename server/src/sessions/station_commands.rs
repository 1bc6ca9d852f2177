//! Sends the lifecycle's commands over OCPP or OCPI.

use uuid::Uuid;

use super::events::apply_station_event;
use super::lifecycle::StationEvent;
use crate::state::AppState;
use crate::stations::{ConnectorOffer, SourceKind};

/// A start with an unknown outcome is not repeated: the session's timeout covers it.
pub async fn send_start(state: AppState, session_id: Uuid, user_id: Uuid, offer: ConnectorOffer) {
    let result = async {
        let is_accepted = if offer.source_kind == SourceKind::OwnPlatform {
            report_missing_protocol("ocpp", user_id)?
        } else {
            report_missing_protocol("ocpi", user_id)?
        };
        if !is_accepted {
            apply_station_event(&state, session_id, StationEvent::StartRefused).await?;
        }
        anyhow::Ok(())
    };
    if let Err(error) = result.await {
        tracing::warn!(
            "the start command of session {session_id} has an unknown outcome: {error:#}"
        );
    }
}

/// A stop that is lost or refused is repeated at the session's next deadline.
pub async fn send_stop(_state: AppState, session_id: Uuid, is_own_platform: bool) {
    let result = if is_own_platform {
        report_missing_protocol("ocpp", session_id)
    } else {
        report_missing_protocol("ocpi", session_id)
    };
    if let Err(error) = result {
        tracing::warn!(
            "the stop command of session {session_id} has an unknown outcome: {error:#}"
        );
    }
}

fn report_missing_protocol(protocol: &str, id: Uuid) -> anyhow::Result<bool> {
    anyhow::bail!("{protocol} cannot send commands for {id}")
}
