//! The web page on which a driver without the app asks for deletion.

use axum::extract::rejection::FormRejection;
use axum::extract::{Form, State};
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use garde::Validate;
use minijinja::{Environment, context};
use rust_i18n::t;
use serde::Deserialize;

use super::deletion::{GRACE_PERIOD, schedule_deletion};
use crate::accounts::{CodePurpose, EmailAddress, redeem_code, send_code};
use crate::error::{ApiError, ApiResult};
use crate::i18n::Language;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

const TEMPLATE: &str = include_str!("../../templates/delete-account.html");
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

#[derive(Deserialize)]
pub struct DeletionForm {
    email: EmailAddress,
    #[serde(default)]
    code: String,
}

type FormResult = Result<Form<DeletionForm>, FormRejection>;

pub async fn show_email_form(language: Language) -> ApiResult<Response> {
    render_page(language, "email", "", None)
}

pub async fn send_deletion_code(
    State(state): State<AppState>,
    address: ClientAddress,
    language: Language,
    form: FormResult,
) -> ApiResult<Response> {
    let form = read_form(form)?;
    match try_send_code(&state, address, &form).await {
        Ok(()) => render_page(language, "code", &form.email.0, None),
        Err(error) => render_page(language, "email", &form.email.0, Some(error)),
    }
}

pub async fn confirm_deletion(
    State(state): State<AppState>,
    address: ClientAddress,
    language: Language,
    form: FormResult,
) -> ApiResult<Response> {
    let form = read_form(form)?;
    match try_schedule_deletion(&state, address, &form).await {
        Ok(()) => render_page(language, "done", "", None),
        Err(error) => render_page(language, "code", &form.email.0, Some(error)),
    }
}

fn read_form(form: FormResult) -> ApiResult<DeletionForm> {
    form.map(|Form(form)| form)
        .map_err(|rejection| ApiError::invalid_field("email", rejection.body_text()))
}

fn check_request(state: &AppState, address: ClientAddress, form: &DeletionForm) -> ApiResult<()> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    form.email
        .validate()
        .map_err(|report| ApiError::invalid_field("email", report.to_string()))
}

async fn try_send_code(
    state: &AppState,
    address: ClientAddress,
    form: &DeletionForm,
) -> ApiResult<()> {
    check_request(state, address, form)?;
    state.mailer.check_configured()?;
    let mut transaction = state.pool.begin().await?;
    send_code(
        state,
        &mut transaction,
        &form.email.0,
        CodePurpose::Deletion,
    )
    .await?;
    Ok(transaction.commit().await?)
}

async fn try_schedule_deletion(
    state: &AppState,
    address: ClientAddress,
    form: &DeletionForm,
) -> ApiResult<()> {
    check_request(state, address, form)?;
    let (mut transaction, user_id) =
        redeem_code(state, &form.email.0, CodePurpose::Deletion, &form.code).await?;
    schedule_deletion(&mut transaction, user_id, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}

fn render_page(
    language: Language,
    step: &str,
    email: &str,
    error: Option<ApiError>,
) -> ApiResult<Response> {
    let locale = language.code();
    let error_key = error.as_ref().map(|error| match error.code() {
        code @ ("validation_failed" | "invalid_code" | "rate_limited") => code,
        _ => {
            tracing::error!("the deletion page failed: {error}");
            "unavailable"
        }
    });

    let mut environment = Environment::new();
    environment.add_function("t", move |key: String| {
        t!(
            format!("deletion_page.{key}"),
            locale = locale,
            days = GRACE_PERIOD.num_days()
        )
        .into_owned()
    });
    // The `.html` name turns on escaping.
    let html = environment
        .render_named_str(
            "delete-account.html",
            TEMPLATE,
            context! { locale, step, email, error_key },
        )
        .map_err(ApiError::internal)?;

    let status = error.map_or(StatusCode::OK, |error| error.status());
    Ok((
        status,
        [(header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY)],
        Html(html),
    )
        .into_response())
}
