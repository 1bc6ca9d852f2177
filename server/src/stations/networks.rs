//! A network is an operator, identified by its normalised name.

use std::collections::{BTreeMap, HashMap};

use deunicode::deunicode;
use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor};
use uuid::{Uuid, uuid};

const NETWORK_NAMESPACE: Uuid = uuid!("1d7a9c53-e2b8-4a60-8f14-c5b36e90d7a2");

/// Trailing words that sources add to or omit from an operator's name.
const LEGAL_FORM_WORDS: [&str; 26] = [
    "ab", "ag", "as", "asa", "bv", "co", "eg", "gmbh", "kg", "kgaa", "limited", "ltd", "nv", "oy",
    "plc", "sa", "sarl", "sas", "sasu", "sau", "se", "sl", "slu", "spa", "srl", "und",
];

/// Returns the same id for names that differ only in case, accents, punctuation or legal form.
pub fn derive_network_id(operator: &str) -> Uuid {
    Uuid::new_v5(
        &NETWORK_NAMESPACE,
        normalize_network_name(operator).as_bytes(),
    )
}

pub(super) fn normalize_network_name(name: &str) -> String {
    let name = deunicode(name).to_ascii_lowercase().replace('.', "");
    let mut words = name
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect_vec();
    while words.len() > 1
        && words
            .last()
            .is_some_and(|word| LEGAL_FORM_WORDS.contains(word))
    {
        words.pop();
    }
    words.concat()
}

pub async fn find_network_id(
    executor: impl PgExecutor<'_>,
    name: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM networks WHERE id = $1",
        derive_network_id(name)
    )
    .fetch_optional(executor)
    .await
}

/// Creates the missing networks, and returns the network id of each of `operators`.
pub(super) async fn insert_networks(
    connection: &mut PgConnection,
    operators: &[Option<&str>],
) -> sqlx::Result<Vec<Option<Uuid>>> {
    let ids_by_name: HashMap<&str, Uuid> = operators
        .iter()
        .flatten()
        .unique()
        .map(|&name| (name, derive_network_id(name)))
        .collect();
    // Inserting in id order keeps concurrent imports from deadlocking.
    let names_by_id: BTreeMap<Uuid, &str> = ids_by_name
        .iter()
        .sorted()
        .map(|(&name, &id)| (id, name))
        .collect();
    let (ids, names): (Vec<Uuid>, Vec<&str>) = names_by_id.into_iter().unzip();
    sqlx::query!(
        "INSERT INTO networks (id, name) SELECT * FROM unnest($1::uuid[], $2::text[]) ON CONFLICT DO NOTHING",
        &ids,
        names as _,
    )
    .execute(connection)
    .await?;
    Ok(operators
        .iter()
        .map(|name| name.map(|name| ids_by_name[name]))
        .collect())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ignores_case_accents_punctuation_and_legal_form() {
        for name in [
            "VOLT ÉNERGIE",
            "Volt-Energie S.A.S.",
            "Volt Energie GmbH & Co. KG",
        ] {
            assert_eq!(
                derive_network_id(name),
                derive_network_id("Volt Energie"),
                "{name}"
            );
        }
    }

    #[test]
    fn keeps_a_name_that_is_only_a_legal_form_word() {
        assert_ne!(derive_network_id("SE"), derive_network_id("AG"));
    }
}
