//! Starting a session: reserve the driver and the point, pre-authorise, then command the station.

use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use garde::Validate;
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::apply_event;
use super::lifecycle::{Effect, Event, START_TIMEOUT, SessionLimit};
use super::pricing::Tariff;
use super::quote::{Quote, load_quote};
use super::resource::{Session, create_resource};
use super::station_commands::send_start;
use super::store::{self, SessionRecord};
use crate::accounts::{AuthenticatedUser, lock_user};
use crate::billing::{self, PaymentMethod};
use crate::error::{ApiError, ApiResult, ConstraintResult};
use crate::extract::Json;
use crate::state::AppState;
use crate::stations::{ConnectorType, CurrentType, PointStatus, SourceKind};

const IDEMPOTENCY_HEADER: &str = "Idempotency-Key";
const MAX_IDEMPOTENCY_KEY_LENGTH: usize = 200;

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct StartSessionRequest {
    pub connector_id: Uuid,
    /// Defaults to the default card.
    pub payment_method_id: Option<Uuid>,
    /// Defaults to the default vehicle.
    pub vehicle_id: Option<Uuid>,
    /// The price that the driver saw. If it has changed, the answer is 409 `price_changed`.
    pub confirmed_price: Option<ConfirmedPrice>,
    #[garde(dive)]
    pub limit: Option<SessionLimit>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConfirmedPrice {
    price_per_kwh: Decimal,
    price_per_min: Decimal,
    discount_pct: Decimal,
}

impl From<ConfirmedPrice> for Tariff {
    fn from(price: ConfirmedPrice) -> Self {
        Self {
            price_per_kwh: price.price_per_kwh,
            price_per_min: price.price_per_min,
            discount_pct: price.discount_pct,
        }
    }
}

pub struct StartAttempt {
    pub user_id: Uuid,
    pub request: StartSessionRequest,
    pub idempotency_key: Option<String>,
    pub is_token_start: bool,
}

/// Pre-authorises the card and asks the station to start.
///
/// Answers 402 `payment_method_required`, `payment_refused` or `balance_outstanding`, or 409
/// `price_changed`, `session_in_progress`, `point_in_use`, `point_out_of_service` or
/// `connector_not_startable`. In each case no session exists and nothing stays reserved.
#[utoipa::path(
    post, path = "/sessions", security(("bearer" = [])),
    params(("Idempotency-Key" = Option<String>, Header, nullable = false, description = "A repeated key returns the same session")),
    responses((status = CREATED, body = Session)),
)]
pub async fn start_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    headers: HeaderMap,
    Json(request): Json<StartSessionRequest>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    let attempt = StartAttempt {
        user_id: user.id,
        request,
        idempotency_key: get_idempotency_key(&headers)?,
        is_token_start: false,
    };
    let record = open_session(&state, attempt).await?;
    Ok((
        StatusCode::CREATED,
        Json(create_resource(&state, record).await?),
    ))
}

/// Returns the authorised session of `attempt`.
pub async fn open_session(state: &AppState, attempt: StartAttempt) -> ApiResult<SessionRecord> {
    let state = state.clone();
    // Spawned, so that a client that disconnects does not interrupt the pre-authorisation.
    tokio::spawn(async move { run_attempt(&state, &attempt).await }).await?
}

/// Fails with 402 or 409 unless the user may start a session, and returns the card to use.
pub async fn check_start_conditions(
    connection: &mut PgConnection,
    user_id: Uuid,
    payment_method_id: Option<Uuid>,
) -> ApiResult<PaymentMethod> {
    let running_id = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE user_id = $1 AND state IN ('pending', 'charging')",
        user_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(id) = running_id {
        return Err(ApiError::conflict(
            "session_in_progress",
            format!("session {id} is still running"),
        ));
    }
    let outstanding_eur = billing::get_balance(&mut *connection, user_id)
        .await?
        .outstanding_eur;
    if outstanding_eur > Decimal::ZERO {
        return Err(ApiError::payment_required(
            "balance_outstanding",
            format!("EUR {outstanding_eur} must be paid first"),
        ));
    }
    billing::select_card(connection, user_id, payment_method_id).await
}

async fn run_attempt(state: &AppState, attempt: &StartAttempt) -> ApiResult<SessionRecord> {
    state.card_processor.require_configuration()?;
    // Its error is raised after the idempotency check, so that a repeat succeeds without a price.
    let quote = load_quote(state, attempt.user_id, attempt.request.connector_id).await;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, attempt.user_id).await?;
    let (session_id, quote) = match find_repeated_session(&mut transaction, attempt).await? {
        Some(record) if record.progress.is_authorised => return Ok(record),
        Some(record) => (record.id, quote?),
        None => {
            let quote = quote?;
            (
                insert_session(state, &mut transaction, attempt, &quote).await?,
                quote,
            )
        }
    };
    transaction.commit().await?;

    let (record, effects) = authorise_session(state, session_id).await?;
    if effects.contains(&Effect::SendStart) {
        tokio::spawn(send_start(
            state.clone(),
            session_id,
            attempt.user_id,
            quote.offer,
        ));
    }
    Ok(record)
}

async fn authorise_session(
    state: &AppState,
    session_id: Uuid,
) -> ApiResult<(SessionRecord, Vec<Effect>)> {
    let (event, failure) = match billing::place_preauthorisation(state, session_id).await {
        Ok(true) => (Event::Authorised, None),
        Ok(false) => {
            let error = ApiError::payment_required(
                "payment_refused",
                "the card issuer declined the pre-authorisation",
            );
            (Event::AuthorisationFailed, Some(error))
        }
        Err(error) => (Event::AuthorisationFailed, Some(error)),
    };
    // A concurrent request with the same idempotency key may have authorised or discarded it.
    match apply_event(state, session_id, event).await {
        Ok((record, effects)) if record.progress.is_authorised => Ok((record, effects)),
        Err(error) if error.status() != StatusCode::NOT_FOUND => Err(error),
        _ => Err(failure.unwrap_or_else(|| {
            ApiError::unavailable(
                "card_processor_unavailable",
                "the pre-authorisation was confirmed too late",
            )
        })),
    }
}

async fn find_repeated_session(
    connection: &mut PgConnection,
    attempt: &StartAttempt,
) -> ApiResult<Option<SessionRecord>> {
    let session_id = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE user_id = $1 AND idempotency_key = $2",
        attempt.user_id,
        attempt.idempotency_key,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(session_id) = session_id else {
        return Ok(None);
    };
    match store::load_sessions(connection, &[session_id]).await?.pop() {
        Some(record) if record.connector_id != attempt.request.connector_id => {
            Err(ApiError::unprocessable(
                "idempotency_key_reused",
                "the key was used with another connectorId",
            )
            .with_field(IDEMPOTENCY_HEADER))
        }
        record => Ok(record),
    }
}

async fn insert_session(
    state: &AppState,
    connection: &mut PgConnection,
    attempt: &StartAttempt,
    quote: &Quote,
) -> ApiResult<Uuid> {
    let StartAttempt {
        user_id, request, ..
    } = attempt;
    let Quote {
        offer,
        location,
        tariff,
        plan_name,
    } = quote;
    let card = check_start_conditions(connection, *user_id, request.payment_method_id).await?;
    // An occupied point is allowed: a station reports that as soon as the driver plugs in.
    if offer.status == PointStatus::OutOfService && !attempt.is_token_start {
        return Err(ApiError::conflict(
            "point_out_of_service",
            "the charge point is out of service",
        ));
    }
    if request
        .confirmed_price
        .is_some_and(|price| Tariff::from(price) != *tariff)
    {
        return Err(ApiError::conflict(
            "price_changed",
            "the price or discount differs from confirmedPrice",
        ));
    }
    let vehicle_id = select_vehicle(connection, *user_id, request.vehicle_id).await?;

    let (id, now) = (Uuid::now_v7(), state.clock.now());
    let limit = request.limit.unwrap_or_default();
    billing::open_session_bill(state, connection, id, &card).await?;
    sqlx::query!(
        "INSERT INTO sessions (
             id, user_id, idempotency_key, vehicle_id, is_token_start, requested_at, deadline_at,
             station_id, charge_point_id, connector_id, network_id, is_own_platform, station_name, station_address,
             country_code, time_zone, point_label, connector_type, current_type, rated_power_kw,
             price_per_kwh, price_per_min, discount_pct, plan_name, stop_at_soc_pct, stop_at_cost_eur, notify_at_soc_pct
         ) VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20,
             $21, $22, $23, $24, $25, $26, $27
         )",
        id, user_id, attempt.idempotency_key, vehicle_id, attempt.is_token_start, now, now + START_TIMEOUT,
        offer.station_id, offer.charge_point_id, offer.connector_id, offer.network_id, offer.source_kind == SourceKind::OwnPlatform,
        location.station_name, location.address, location.country_code, location.time_zone, location.point_label,
        location.connector_type as Option<ConnectorType>, location.current_type as Option<CurrentType>, location.power_kw,
        tariff.price_per_kwh, tariff.price_per_min, tariff.discount_pct, plan_name.as_deref(),
        limit.stop_at_soc_pct, limit.stop_at_cost_eur, limit.notify_at_soc_pct,
    )
    .execute(connection)
    .await
    .on_constraint("sessions_one_per_point", || ApiError::conflict("point_in_use", "another session is running on this charge point"))?;
    Ok(id)
}

async fn select_vehicle(
    connection: &mut PgConnection,
    user_id: Uuid,
    vehicle_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let selected_id = sqlx::query_scalar!(
        "SELECT id FROM vehicles WHERE user_id = $1 AND coalesce(id = $2, is_default) FOR KEY SHARE",
        user_id,
        vehicle_id,
    )
    .fetch_optional(connection)
    .await?;
    if vehicle_id.is_some() && selected_id.is_none() {
        return Err(ApiError::not_found(
            "vehicle_not_found",
            "the user has no vehicle with this id",
        )
        .with_field("vehicleId"));
    }
    Ok(selected_id)
}

fn get_idempotency_key(headers: &HeaderMap) -> ApiResult<Option<String>> {
    let Some(value) = headers.get(IDEMPOTENCY_HEADER) else {
        return Ok(None);
    };
    match value.to_str() {
        Ok(key) if (1..=MAX_IDEMPOTENCY_KEY_LENGTH).contains(&key.len()) => {
            Ok(Some(key.to_owned()))
        }
        _ => Err(ApiError::invalid_field(
            IDEMPOTENCY_HEADER,
            format!("must be 1 to {MAX_IDEMPOTENCY_KEY_LENGTH} ASCII characters"),
        )),
    }
}
