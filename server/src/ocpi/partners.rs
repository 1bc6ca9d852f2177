//! Registered roaming partners.

use std::collections::HashMap;

use anyhow::Context;
use itertools::Itertools;
use sqlx::PgPool;
use sqlx::types::Json;
use url::Url;
use uuid::Uuid;

use super::client::AccessToken;
use super::document::Party;
use super::response::{OcpiError, OcpiResult};
use crate::stations::{Source, SourceKind};

/// Endpoint URLs by module identifier.
pub type ModuleUrls = HashMap<String, Url>;

pub struct Partner {
    pub id: Uuid,
    pub name: String,
    pub token: AccessToken,
    pub versions_url: Url,
    pub module_urls: ModuleUrls,
    is_hub: bool,
    /// The business name of each party that the partner declared at registration.
    party_names: HashMap<Party, String>,
}

impl Partner {
    /// Returns the partner with `id` if it is registered.
    pub async fn find(pool: &PgPool, id: Uuid) -> anyhow::Result<Option<Self>> {
        let row = sqlx::query!(
            r#"SELECT name, outbound_token AS "outbound_token!", expects_raw_token, is_hub,
                   versions_url AS "versions_url!", module_urls AS "module_urls: Json<ModuleUrls>",
                   (SELECT coalesce(jsonb_object_agg(party, name), '{}')
                    FROM ocpi_parties WHERE partner_id = $1)
                       AS "party_names!: Json<HashMap<String, String>>"
               FROM ocpi_partners WHERE id = $1 AND inbound_token_hash IS NOT NULL"#,
            id,
        )
        .fetch_optional(pool)
        .await?;
        let Some(row) = row else { return Ok(None) };

        let party_names = row.party_names.0.into_iter();
        Ok(Some(Self {
            id,
            name: row.name,
            token: AccessToken::new(&row.outbound_token, row.expects_raw_token),
            versions_url: row.versions_url.parse()?,
            module_urls: row.module_urls.0,
            is_hub: row.is_hub,
            party_names: party_names
                .map(|(party, name)| (Party::from_text(&party), name))
                .collect(),
        }))
    }

    pub async fn get_by_name(pool: &PgPool, name: &str) -> anyhow::Result<Self> {
        Self::find(pool, get_partner_id(pool, name).await?)
            .await?
            .with_context(|| format!("partner {name:?} is not registered"))
    }

    /// Fails unless the partner declared `party` or is a hub, which relays for undeclared parties.
    pub fn check_party(&self, party: &Party) -> OcpiResult<()> {
        if self.is_hub || self.party_names.contains_key(party) {
            return Ok(());
        }
        Err(OcpiError::not_found(
            "country_code and party_id: they are not among the roles of your credentials",
        ))
    }

    pub fn get_party_name(&self, party: &Party) -> Option<&str> {
        self.party_names.get(party).map(String::as_str)
    }

    pub fn list_parties(&self) -> impl Iterator<Item = &Party> {
        self.party_names.keys()
    }

    /// Returns the party to address when a request concerns all of the partner's objects.
    pub fn get_sole_party(&self) -> Option<&Party> {
        self.list_parties().exactly_one().ok()
    }

    pub fn to_source(&self) -> Source {
        Source {
            id: self.id,
            name: self.name.clone(),
            kind: SourceKind::Partner,
        }
    }
}

pub async fn get_partner_id(pool: &PgPool, name: &str) -> anyhow::Result<Uuid> {
    sqlx::query_scalar!("SELECT id FROM ocpi_partners WHERE name = $1", name)
        .fetch_optional(pool)
        .await?
        .with_context(|| format!("no partner is named {name:?}"))
}
