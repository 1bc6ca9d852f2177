//! The push notifications of a session.

use rust_i18n::t;
use sqlx::PgConnection;

use super::lifecycle::{DriverNotice, SessionFailureReason};
use super::store::SessionRecord;
use crate::billing::PREAUTHORISATION_EUR;
use crate::formatting::{format_euros, format_number};
use crate::i18n;
use crate::push::{self, PushMessage, PushSubject};
use crate::state::AppState;

pub async fn send_notice(
    state: &AppState,
    connection: &mut PgConnection,
    record: &SessionRecord,
    notice: DriverNotice,
) -> anyhow::Result<()> {
    let (Some(user_id), Some((title_key, body_key))) = (record.user_id, get_message_keys(notice))
    else {
        return Ok(());
    };
    let locale = i18n::get_user_language(&mut *connection, user_id)
        .await?
        .code();
    let cost = record.progress.get_cost(&record.terms);
    let message = PushMessage {
        title: t!(
            title_key,
            locale = locale,
            percent = record.progress.soc_pct.unwrap_or_default()
        )
        .into(),
        body: t!(
            body_key,
            locale = locale,
            station = record.location.station_name,
            energy = format_number(cost.energy_kwh.round_dp(1), 1, locale),
            cost = format_euros(cost.total_eur, locale),
            hold = format_euros(PREAUTHORISATION_EUR, locale),
        )
        .into(),
        subject: PushSubject::Session(record.id),
    };
    push::enqueue_notifications(state, connection, &[(user_id, message)]).await
}

/// Returns the translation keys of the title and the body.
fn get_message_keys(notice: DriverNotice) -> Option<(&'static str, &'static str)> {
    use SessionFailureReason::{Cancelled, StartRefused, StationError, Timeout};

    Some(match notice {
        DriverNotice::Completed => ("sessions.completed_title", "sessions.completed_body"),
        DriverNotice::Failed(Cancelled) => return None,
        DriverNotice::Failed(Timeout) => ("sessions.not_started_title", "sessions.timeout_body"),
        DriverNotice::Failed(StartRefused) => {
            ("sessions.not_started_title", "sessions.start_refused_body")
        }
        DriverNotice::Failed(StationError) => (
            "sessions.station_error_title",
            "sessions.station_error_body",
        ),
        DriverNotice::LateStart => ("sessions.late_start_title", "sessions.late_start_body"),
        DriverNotice::StopOverdue => ("sessions.stop_overdue_title", "sessions.stop_overdue_body"),
        DriverNotice::SocReached => ("sessions.soc_reached_title", "sessions.soc_reached_body"),
        DriverNotice::ReceiptCorrected => ("sessions.corrected_title", "sessions.corrected_body"),
    })
}
