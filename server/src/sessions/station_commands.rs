//! Sends the lifecycle's commands over OCPP or OCPI.

use uuid::Uuid;

use super::events::apply_station_event;
use super::lifecycle::StationEvent;
use crate::state::AppState;
use crate::stations::{ConnectorOffer, SourceKind};
use crate::{ocpi, ocpp};

/// A start with an unknown outcome is not repeated: the session's timeout covers it.
pub async fn send_start(state: AppState, session_id: Uuid, user_id: Uuid, offer: ConnectorOffer) {
    let result = async {
        let is_accepted = if offer.source_kind == SourceKind::OwnPlatform {
            ocpp::send_start(&state, session_id, &offer).await?
        } else {
            ocpi::send_start(&state, session_id, user_id, &offer).await?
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
pub async fn send_stop(state: AppState, session_id: Uuid, is_own_platform: bool) {
    let result = if is_own_platform {
        ocpp::send_stop(&state, session_id).await
    } else {
        ocpi::send_stop(&state, session_id).await
    };
    if let Err(error) = result {
        tracing::warn!(
            "the stop command of session {session_id} has an unknown outcome: {error:#}"
        );
    }
}
