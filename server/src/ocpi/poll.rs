//! The regular contact with each partner. It detects a lost partner, and recovers the Sessions and
//! CDRs whose push failed, because OCPI does not repeat a push.

use anyhow::Context;
use chrono::{DateTime, SecondsFormat, TimeDelta, Utc};
use futures::future::join_all;
use uuid::Uuid;

use super::client::build_first_page_url;
use super::document::{Object, parse_document};
use super::partners::Partner;
use super::response::{OcpiError, OcpiResult};
use super::{cdrs, sessions, tokens, versions};
use crate::state::AppState;
use crate::stations;

const POLL_INTERVAL: TimeDelta = TimeDelta::seconds(55);
/// Successive windows overlap, to allow for clock skew and for pages that shift during a pull.
const WINDOW_OVERLAP: TimeDelta = TimeDelta::minutes(2);
const CONTACT_TIMEOUT: TimeDelta = TimeDelta::minutes(5);

#[derive(Clone, Copy)]
enum Module {
    Sessions,
    Cdrs,
}

pub async fn poll_due_partners(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let rows = sqlx::query!(
        r#"UPDATE ocpi_partners SET poll_due_at = $2 WHERE poll_due_at <= $1
           RETURNING id, name, polled_until AS "polled_until!""#,
        now,
        now + POLL_INTERVAL,
    )
    .fetch_all(&state.pool)
    .await?;

    let polls = rows.iter().map(async |row| {
        if let Err(error) = poll_partner(&state, row.id, row.polled_until).await {
            tracing::warn!(partner = row.name, "poll failed: {error:#}");
        }
    });
    join_all(polls).await;
    Ok(())
}

async fn poll_partner(
    state: &AppState,
    partner_id: Uuid,
    polled_until: DateTime<Utc>,
) -> anyhow::Result<()> {
    let partner = Partner::find(&state.pool, partner_id)
        .await?
        .context("the partner is no longer registered")?;
    let started_at = state.clock.now();
    if let Err(error) = versions::fetch_versions(state, &partner.versions_url, &partner.token).await
    {
        record_failed_contact(state, partner_id).await?;
        return Err(error.into());
    }
    record_contact(state, partner_id).await?;

    for module in [Module::Sessions, Module::Cdrs] {
        pull_changes(state, &partner, module, polled_until - WINDOW_OVERLAP).await?;
    }
    sqlx::query!(
        "UPDATE ocpi_partners SET polled_until = $2 WHERE id = $1",
        partner_id,
        started_at,
    )
    .execute(&state.pool)
    .await?;
    tokens::push_changed_tokens(state, &partner).await
}

/// After a long gap on either side, pushes have been missed, so a full pull becomes due. It must
/// not resume an interrupted one, whose saved pages predate the gap.
async fn record_contact(state: &AppState, partner_id: Uuid) -> sqlx::Result<()> {
    let now = state.clock.now();
    sqlx::query!(
        "DELETE FROM ocpi_pulls USING ocpi_partners
         WHERE partner_id = $1 AND ocpi_partners.id = $1 AND last_contact_at <= $2",
        partner_id,
        now - CONTACT_TIMEOUT,
    )
    .execute(&state.pool)
    .await?;
    sqlx::query!(
        "UPDATE ocpi_partners
         SET last_contact_at = $2, is_lost = false,
             pull_due_at = CASE WHEN last_contact_at <= $3 THEN $2 ELSE pull_due_at END
         WHERE id = $1",
        partner_id,
        now,
        now - CONTACT_TIMEOUT,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn record_failed_contact(state: &AppState, partner_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE ocpi_partners SET is_lost = true WHERE id = $1 AND NOT is_lost AND last_contact_at <= $2",
        partner_id,
        state.clock.now() - CONTACT_TIMEOUT,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        stations::mark_source_unknown(&mut transaction, partner_id).await?;
    }
    Ok(transaction.commit().await?)
}

async fn pull_changes(
    state: &AppState,
    partner: &Partner,
    module: Module,
    date_from: DateTime<Utc>,
) -> anyhow::Result<()> {
    let identifier = match module {
        Module::Sessions => "sessions",
        Module::Cdrs => "cdrs",
    };
    let mut next_url = build_first_page_url(partner, identifier);
    if let Some(url) = &mut next_url {
        let date_from = date_from.to_rfc3339_opts(SecondsFormat::Secs, true);
        url.query_pairs_mut().append_pair("date_from", &date_from);
    }

    while let Some(url) = next_url {
        let page = state.ocpi_client.fetch_page(partner, &url).await?;
        for object in &page.objects {
            match receive_object(state, partner, module, object.get()).await {
                Ok(()) => {}
                Err(OcpiError::Internal(error)) => return Err(error),
                Err(error) => {
                    tracing::warn!(
                        partner = partner.name,
                        "invalid object in {identifier}: {error}"
                    );
                }
            }
        }
        next_url = page.next_url;
    }
    Ok(())
}

async fn receive_object(
    state: &AppState,
    partner: &Partner,
    module: Module,
    document: &str,
) -> OcpiResult<()> {
    let object: Object = parse_document(document)?;
    match module {
        Module::Sessions => sessions::receive_session(state, partner, &object)
            .await
            .map(drop),
        Module::Cdrs => cdrs::receive_cdr(state, partner, &object).await.map(drop),
    }
}
