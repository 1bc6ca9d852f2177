//! The languages of push notifications, mail, receipts, places and web pages. Texts are in `locales/`.

use std::convert::Infallible;

use axum::extract::FromRequestParts;
use axum::http::header::ACCEPT_LANGUAGE;
use axum::http::request::Parts;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language", rename_all = "lowercase")]
pub enum Language {
    #[default]
    En,
    De,
    Fr,
    It,
    Es,
    Nl,
}

impl Language {
    pub const ALL: [Self; 6] = [Self::En, Self::De, Self::Fr, Self::It, Self::Es, Self::Nl];

    /// Returns the ISO 639-1 code, for the `locale` argument of `rust_i18n::t!`.
    pub fn code(self) -> &'static str {
        match self {
            Self::En => "en",
            Self::De => "de",
            Self::Fr => "fr",
            Self::It => "it",
            Self::Es => "es",
            Self::Nl => "nl",
        }
    }

    /// Returns the first supported language of an `Accept-Language` header.
    fn from_accept_language(header: &str) -> Self {
        header
            .split(',')
            .find_map(|range| {
                Self::ALL
                    .into_iter()
                    .find(|language| range.trim_start().starts_with(language.code()))
            })
            .unwrap_or_default()
    }
}

impl<S: Sync> FromRequestParts<S> for Language {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Infallible> {
        let header = parts.headers.get(ACCEPT_LANGUAGE);
        let text = header.and_then(|value| value.to_str().ok());
        Ok(Self::from_accept_language(text.unwrap_or_default()))
    }
}

/// Returns the user's language, or the default for a deleted user.
pub async fn get_user_language(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Language> {
    let language = sqlx::query_scalar!(
        r#"SELECT language AS "language: Language" FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(language.unwrap_or_default())
}

#[cfg(test)]
mod tests {
    use std::collections::{BTreeMap, BTreeSet};

    use regex::Regex;

    use super::*;

    /// Returns the placeholders of each message, by key.
    fn list_placeholders(language: Language) -> BTreeMap<String, BTreeSet<String>> {
        let placeholder = Regex::new(r"%\{\w+\}").unwrap();
        let messages = crate::_RUST_I18N_BACKEND
            .messages_for_locale(language.code())
            .unwrap();
        messages
            .into_iter()
            .map(|(key, text)| {
                (
                    key.to_string(),
                    placeholder
                        .find_iter(&text)
                        .map(|found| found.as_str().to_owned())
                        .collect(),
                )
            })
            .collect()
    }

    #[test]
    fn every_language_has_every_key_and_placeholder() {
        for language in Language::ALL {
            assert_eq!(
                list_placeholders(language),
                list_placeholders(Language::En),
                "{language:?}"
            );
        }
    }

    #[test]
    fn accept_language_skips_unsupported_languages() {
        assert_eq!(
            Language::from_accept_language("sv-SE, de-DE;q=0.8, en;q=0.5"),
            Language::De
        );
    }
}
