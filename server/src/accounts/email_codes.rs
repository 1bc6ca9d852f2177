//! One-time codes, sent by mail, that prove control of an e-mail address.

use aws_lc_rs::digest::{SHA256, digest};
use chrono::TimeDelta;
use garde::Validate;
use rust_i18n::t;
use serde::Deserialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::i18n::Language;
use crate::mail::{Mail, enqueue_mail};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const MAX_ATTEMPTS: i32 = 5;

#[derive(Debug, Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "email_code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    Verification,
    PasswordReset,
    Deletion,
}

/// The 8 digits from the mail. Other characters are ignored.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(min_length = 8, max_length = 16)]
pub struct EmailCode(#[garde(length(chars, min = 8, max = 16))] pub String);

/// Mails a new code, which replaces the previous one. It succeeds without a mail when no account
/// has `email`, so that the caller cannot reveal which addresses have one.
pub async fn send_code(
    state: &AppState,
    connection: &mut PgConnection,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<()> {
    state
        .auth_rate_limits
        .code_mails_by_email
        .check(&email.to_owned())?;
    send_code_without_limit(state, connection, email, purpose).await
}

/// For sign-up, which happens once per address and must not fail because of earlier requests.
pub(super) async fn send_code_without_limit(
    state: &AppState,
    connection: &mut PgConnection,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<()> {
    let code = format!("{:08}", rand::random_range(0..100_000_000));
    let language = sqlx::query_scalar!(
        r#"INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
           SELECT id, $2, $3, $4 FROM users WHERE email = $1
           ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0
           RETURNING (SELECT language FROM users WHERE id = user_id) AS "language!: Language""#,
        email,
        purpose as CodePurpose,
        hash_code(&code),
        state.clock.now() + CODE_LIFETIME,
    )
    .fetch_optional(&mut *connection)
    .await?;

    if let Some(language) = language {
        enqueue_mail(
            state,
            connection,
            create_code_mail(email, language, purpose, &code),
        )
        .await?;
    }
    Ok(())
}

/// Consumes a code in a transaction that the caller completes. Returns that transaction and the
/// user's id, or fails with 422 `invalid_code`. The address becomes verified, except by a deletion
/// code, whose holder may not be the person who chose the password.
pub async fn redeem_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    code: &str,
) -> ApiResult<(PgTransaction<'static>, Uuid)> {
    let mut transaction = state.pool.begin().await?;
    let attempt = sqlx::query!(
        r#"UPDATE email_codes SET attempt_count = attempt_count + 1
           FROM users
           WHERE users.id = user_id AND email = $1 AND purpose = $2 AND expires_at > $4 AND attempt_count < $5
           RETURNING user_id, code_hash = $3 AS "is_correct!""#,
        email,
        purpose as CodePurpose,
        hash_code(code),
        state.clock.now(),
        MAX_ATTEMPTS,
    )
    .fetch_optional(&mut *transaction)
    .await?;

    let Some(attempt) = attempt.filter(|attempt| attempt.is_correct) else {
        transaction.commit().await?;
        return Err(ApiError::unprocessable(
            "invalid_code",
            "code is wrong, expired or already used",
        )
        .with_field("code"));
    };
    sqlx::query!(
        "WITH code AS (DELETE FROM email_codes WHERE user_id = $1 AND purpose = $2)
         UPDATE users SET is_email_verified = true WHERE id = $1 AND $2 <> 'deletion'",
        attempt.user_id,
        purpose as CodePurpose,
    )
    .execute(&mut *transaction)
    .await?;
    Ok((transaction, attempt.user_id))
}

fn hash_code(code: &str) -> Vec<u8> {
    let digits: Vec<u8> = code.bytes().filter(u8::is_ascii_digit).collect();
    digest(&SHA256, &digits).as_ref().to_vec()
}

fn create_code_mail(email: &str, language: Language, purpose: CodePurpose, code: &str) -> Mail {
    let locale = language.code();
    let subject = match purpose {
        CodePurpose::Verification => t!("accounts.verification_subject", locale = locale),
        CodePurpose::PasswordReset => t!("accounts.password_reset_subject", locale = locale),
        CodePurpose::Deletion => t!("accounts.deletion_subject", locale = locale),
    };
    Mail {
        to: email.to_owned(),
        reply_to: None,
        attachment: None,
        subject: subject.into_owned(),
        body: t!(
            "accounts.code_body",
            locale = locale,
            code = code,
            minutes = CODE_LIFETIME.num_minutes()
        )
        .into_owned(),
    }
}
