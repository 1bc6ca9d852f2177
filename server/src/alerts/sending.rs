//! Records alerts and queues their notifications.

use itertools::Itertools;
use rust_i18n::t;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::i18n::Language;
use crate::push::{self, PushMessage, PushSubject};
use crate::state::AppState;
use crate::stations::ConnectorType;

/// Keeps the payload far below the 4,096 bytes that APNs and FCM accept.
const MAX_STATION_NAME_CHARS: usize = 100;

pub struct Alert {
    pub user_id: Uuid,
    pub language: Language,
    pub station_id: Uuid,
    pub station_name: String,
    pub connector_type: Option<ConnectorType>,
    pub power_kw: Option<f64>,
    /// From the driver's last position. `None` for a watched station.
    pub distance_m: Option<f64>,
}

pub async fn send_alerts(
    state: &AppState,
    connection: &mut PgConnection,
    alerts: &[Alert],
) -> anyhow::Result<()> {
    let (user_ids, station_ids, watch_flags): (Vec<_>, Vec<_>, Vec<_>) = alerts
        .iter()
        .map(|alert| (alert.user_id, alert.station_id, alert.distance_m.is_none()))
        .multiunzip();
    sqlx::query!(
        "INSERT INTO sent_alerts (user_id, station_id, is_for_watch, sent_at)
         SELECT *, $4 FROM unnest($1::uuid[], $2::uuid[], $3::boolean[])",
        &user_ids,
        &station_ids,
        &watch_flags,
        state.clock.now(),
    )
    .execute(&mut *connection)
    .await?;
    let messages = alerts
        .iter()
        .map(|alert| (alert.user_id, create_message(alert)))
        .collect_vec();
    push::enqueue_notifications(state, connection, &messages).await
}

fn create_message(alert: &Alert) -> PushMessage {
    let locale = alert.language.code();
    let format_number = |number: f64| {
        let text = ((number * 10.0).round() / 10.0).to_string();
        text.replace('.', &t!("alerts.decimal_separator", locale = locale))
    };
    let title = match alert.distance_m {
        Some(distance_m) => {
            let distance = format_number((distance_m / 1000.0).max(0.1));
            t!("alerts.nearby_title", locale = locale, distance = distance)
        }
        None => t!("alerts.watch_title", locale = locale),
    };
    let details = [
        Some(
            alert
                .station_name
                .chars()
                .take(MAX_STATION_NAME_CHARS)
                .collect(),
        ),
        alert
            .connector_type
            .and_then(get_plug_name)
            .map(String::from),
        alert
            .power_kw
            .map(|power_kw| format!("{} kW", format_number(power_kw))),
    ];
    PushMessage {
        title: title.into_owned(),
        body: details.into_iter().flatten().join(" · "),
        subject: PushSubject::Station(alert.station_id),
    }
}

fn get_plug_name(connector_type: ConnectorType) -> Option<&'static str> {
    match connector_type {
        ConnectorType::Type2 => Some("Type 2"),
        ConnectorType::Ccs => Some("CCS"),
        ConnectorType::Chademo => Some("CHAdeMO"),
        ConnectorType::Schuko => Some("Schuko"),
        ConnectorType::Other => None,
    }
}
