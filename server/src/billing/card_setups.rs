//! Saving a card on the processor's hosted page.

use std::time::Duration;

use anyhow::Context;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Redirect;
use garde::Validate;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::{AuthenticatedUser, lock_user};
use crate::card_processor::{self, Payment, PaymentStatus};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::jobs;
use crate::return_url::parse_return_url;
use crate::state::AppState;

/// Limits the use of an account for testing stolen card numbers.
const MAX_SETUPS_PER_WINDOW: i64 = 20;
const RATE_LIMIT_WINDOW: Duration = Duration::from_secs(3600);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "card_setup_status", rename_all = "snake_case")]
pub enum CardSetupStatus {
    Pending,
    Succeeded,
    Failed,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCardSetupRequest {
    /// Where the browser goes afterwards, with `setupId` added to the query. An `ohmward://`
    /// address, or one whose origin is in `CORS_ORIGINS`.
    #[garde(length(max = 500))]
    return_url: String,
}

#[derive(Serialize, ToSchema)]
pub struct CardSetupLink {
    id: Uuid,
    /// The processor's card page, valid for 15 minutes.
    url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardSetup {
    id: Uuid,
    status: CardSetupStatus,
    #[schema(required)]
    payment_method_id: Option<Uuid>,
}

/// Saves the card of a driver who closed the browser before it returned to the app.
#[derive(Serialize, Deserialize)]
pub struct CompleteCardSetup {
    pub setup_id: Uuid,
}

impl TaskHandler for CompleteCardSetup {
    const IDENTIFIER: &'static str = "complete_card_setup";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let status = refresh_setup(jobs::get_state(&context), self.setup_id).await?;
        // The processor can report success shortly before the card's token exists.
        anyhow::ensure!(
            status != Some(PaymentStatus::Succeeded),
            "card setup {} has no payment_method_id yet",
            self.setup_id
        );
        Ok(())
    }
}

/// Creates a link to the processor's page, on which the driver enters a card.
#[utoipa::path(post, path = "/card-setups", security(("bearer" = [])), responses((status = CREATED, body = CardSetupLink)))]
pub async fn create_card_setup(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<CreateCardSetupRequest>,
) -> ApiResult<(StatusCode, Json<CardSetupLink>)> {
    state.card_processor.require_configuration()?;
    let id = Uuid::new_v4();
    let mut return_url = parse_return_url(&state.settings, &request.return_url)?;
    return_url
        .query_pairs_mut()
        .append_pair("setupId", &id.to_string());

    let (payment_id, now) = (card_processor::generate_id("pay"), state.clock.now());
    let insertion = sqlx::query!(
        "INSERT INTO card_setups (id, user_id, processor_payment_id, return_url, created_at)
         SELECT $1, $2, $3, $4, $5
         WHERE (SELECT count(*) FROM card_setups WHERE user_id = $2 AND created_at > $6) < $7",
        id,
        user.id,
        payment_id,
        return_url.as_str(),
        now,
        now - RATE_LIMIT_WINDOW,
        MAX_SETUPS_PER_WINDOW,
    )
    .execute(&state.pool)
    .await?;
    if insertion.rows_affected() == 0 {
        return Err(ApiError::rate_limited(RATE_LIMIT_WINDOW));
    }

    let redirect_url = state
        .settings
        .build_public_url(&format!("/card-setups/{id}/return"));
    let payment = state
        .card_processor
        .create_setup(&payment_id, user.id, &redirect_url)
        .await?;
    let url = payment
        .payment_link
        .context("the processor's response has no payment_link")?
        .link;
    Ok((StatusCode::CREATED, Json(CardSetupLink { id, url })))
}

/// Asks the processor for the outcome of a card set-up, and saves the card if it succeeded.
#[utoipa::path(
    get, path = "/card-setups/{id}", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = OK, body = CardSetup)),
)]
pub async fn get_card_setup(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CardSetup>> {
    let setup = load_setup(&state, user.id, id).await?;
    if setup.status != CardSetupStatus::Pending {
        return Ok(Json(setup));
    }
    refresh_setup(&state, id).await?;
    Ok(Json(load_setup(&state, user.id, id).await?))
}

/// The processor's `return_url`. Its query can be forged, so it is ignored.
pub async fn return_to_app(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let return_url = sqlx::query_scalar!("SELECT return_url FROM card_setups WHERE id = $1", id)
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(create_not_found_error)?;
    Ok(Redirect::to(&return_url))
}

async fn load_setup(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<CardSetup> {
    sqlx::query_as!(
        CardSetup,
        r#"SELECT id, status AS "status: CardSetupStatus", payment_method_id FROM card_setups WHERE id = $1 AND user_id = $2"#,
        id,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_not_found_error)
}

fn create_not_found_error() -> ApiError {
    ApiError::not_found("card_setup_not_found", "no card set-up has this id").with_field("id")
}

/// Records the processor's outcome. Returns the processor's status if the set-up stays pending.
async fn refresh_setup(state: &AppState, id: Uuid) -> ApiResult<Option<PaymentStatus>> {
    let setup = sqlx::query!("SELECT user_id, processor_payment_id FROM card_setups WHERE id = $1 AND status = 'pending'", id)
        .fetch_optional(&state.pool)
        .await?;
    let Some(setup) = setup else {
        return Ok(None);
    };
    let payment = state
        .card_processor
        .get_payment(&setup.processor_payment_id)
        .await?;
    match payment.status {
        PaymentStatus::Succeeded if payment.payment_method_id.is_some() => {
            save_card(state, id, setup.user_id, payment).await?
        }
        PaymentStatus::Failed | PaymentStatus::Cancelled | PaymentStatus::Expired => {
            sqlx::query!(
                "UPDATE card_setups SET status = 'failed' WHERE id = $1 AND status = 'pending'",
                id
            )
            .execute(&state.pool)
            .await?;
        }
        status => return Ok(Some(status)),
    }
    Ok(None)
}

async fn save_card(
    state: &AppState,
    setup_id: Uuid,
    user_id: Uuid,
    payment: Payment,
) -> sqlx::Result<()> {
    let card = payment
        .payment_method_data
        .and_then(|data| data.card)
        .unwrap_or_default();
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    // The processor returns the same token when a customer saves one card twice.
    sqlx::query!(
        "WITH card AS (
             INSERT INTO payment_methods (id, user_id, provider_token, brand, last4, is_default, created_at)
             SELECT gen_random_uuid(), $2, $3, $4, $5, NOT EXISTS (SELECT FROM payment_methods WHERE user_id = $2), $6
             FROM card_setups WHERE id = $1 AND status = 'pending'
             ON CONFLICT (provider_token) DO UPDATE SET brand = excluded.brand
             RETURNING id
         )
         UPDATE card_setups SET status = 'succeeded', payment_method_id = card.id FROM card WHERE card_setups.id = $1",
        setup_id,
        user_id,
        payment.payment_method_id,
        card.card_network.as_deref().unwrap_or("Card"),
        card.last4.unwrap_or_default(),
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
