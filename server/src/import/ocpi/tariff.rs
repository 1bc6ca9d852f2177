//! Reduces an OCPI Tariff to one retail price, where that price is exact.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, NaiveTime, Utc};
use itertools::Itertools;
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use serde_json::{Map, Value};

use super::scalar::{Scalar, format_party, parse_object, parse_timestamp};
use crate::stations::{Price, get_standard_vat_pct};

#[derive(Debug, Deserialize)]
pub struct Tariff {
    country_code: Option<Scalar>,
    party_id: Option<Scalar>,
    id: Scalar,
    currency: String,
    #[serde(rename = "type")]
    tariff_type: Option<String>,
    min_price: Option<PriceLimit>,
    max_price: Option<PriceLimit>,
    elements: Vec<Element>,
    start_date_time: Option<String>,
    end_date_time: Option<String>,
}

#[derive(Debug, Deserialize)]
struct PriceLimit {
    excl_vat: Option<Scalar>,
}

#[derive(Debug, Deserialize)]
struct Element {
    price_components: Vec<Component>,
    restrictions: Option<Map<String, Value>>,
}

#[derive(Debug, Deserialize)]
struct Component {
    #[serde(rename = "type")]
    dimension: String,
    price: Scalar,
    vat: Option<Scalar>,
}

#[derive(Clone, Copy, Debug, Default, PartialEq)]
struct NetRate {
    amount: Decimal,
    vat_pct: Option<Decimal>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
struct NetRates {
    per_kwh: NetRate,
    per_hour: NetRate,
}

impl Tariff {
    pub fn parse(json: &str) -> Result<Self, String> {
        parse_object(json)
    }

    /// Returns `None` unless a price per kWh and per hour in EUR describe every session exactly.
    fn get_net_rates(&self) -> Option<NetRates> {
        let components = self
            .elements
            .iter()
            .flat_map(|element| &element.price_components);
        let (metered, others): (Vec<_>, Vec<_>) = components
            .partition(|component| matches!(component.dimension.as_str(), "ENERGY" | "TIME"));
        let has_limit = [&self.min_price, &self.max_price]
            .into_iter()
            .flatten()
            .any(|limit| {
                limit
                    .excl_vat
                    .as_ref()
                    .and_then(Scalar::to_positive_number)
                    .is_some()
            });
        // Many feeds list a FLAT or PARKING_TIME component of 0, which changes no bill.
        let is_exact = self.currency.eq_ignore_ascii_case("EUR")
            && !has_limit
            && !metered.is_empty()
            && others.iter().all(|component| component.is_free());
        is_exact.then_some(NetRates {
            per_kwh: self.get_net_rate("ENERGY")?,
            per_hour: self.get_net_rate("TIME")?,
        })
    }

    /// The first element with the dimension always applies if it is unrestricted.
    fn get_net_rate(&self, dimension: &str) -> Option<NetRate> {
        let candidates = self
            .elements
            .iter()
            .flat_map(|element| {
                element
                    .price_components
                    .iter()
                    .map(move |component| (element, component))
            })
            .filter(|(_, component)| component.dimension == dimension)
            .collect_vec();
        match candidates.first() {
            Some((element, component)) if !element.is_restricted() => Some(NetRate {
                amount: component.price.to_decimal()?,
                vat_pct: component.vat.as_ref().and_then(Scalar::to_decimal),
            }),
            // Restricted free energy would be shown as always free, so only time may be all zero.
            Some(_) if dimension == "ENERGY" => None,
            _ => candidates
                .iter()
                .all(|(_, component)| component.is_free())
                .then(NetRate::default),
        }
    }
}

impl Element {
    /// `start_date` is left out: it restricts nothing once it has passed, which the catalog checks.
    fn is_restricted(&self) -> bool {
        let is_set = |value: &Value| {
            !value.is_null() && value.as_array().is_none_or(|items| !items.is_empty())
        };
        self.restrictions
            .iter()
            .flatten()
            .any(|(name, value)| name != "start_date" && is_set(value))
    }

    /// An invalid date never arrives.
    fn get_start_time(&self) -> Option<DateTime<Utc>> {
        let value = self
            .restrictions
            .as_ref()?
            .get("start_date")
            .filter(|value| !value.is_null())?;
        let date = value
            .as_str()
            .and_then(|text| text.parse::<NaiveDate>().ok());
        Some(
            date.unwrap_or(NaiveDate::MAX)
                .and_time(NaiveTime::MIN)
                .and_utc(),
        )
    }
}

impl Component {
    fn is_free(&self) -> bool {
        self.price.to_decimal() == Some(Decimal::ZERO)
    }
}

impl NetRate {
    fn add_vat(self, country_code: &str) -> Option<Decimal> {
        let vat_pct = self
            .vat_pct
            .or_else(|| get_standard_vat_pct(country_code))?;
        let is_plausible = (Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(&vat_pct);
        is_plausible.then(|| {
            self.amount
                .checked_mul(Decimal::ONE + vat_pct / Decimal::ONE_HUNDRED)
        })?
    }
}

struct CatalogEntry {
    party: String,
    is_regular: bool,
    starts_at: Option<DateTime<Utc>>,
    ends_at: Option<DateTime<Utc>>,
    rates: Option<NetRates>,
}

/// The tariffs of one source, by id regardless of case.
#[derive(Default)]
pub struct TariffCatalog(HashMap<String, Vec<CatalogEntry>>);

impl TariffCatalog {
    /// Replaces an earlier tariff with the same party and id.
    pub fn insert(&mut self, tariff: Tariff) {
        let entry = CatalogEntry {
            party: format_party(tariff.country_code.as_ref(), tariff.party_id.as_ref()),
            is_regular: tariff
                .tariff_type
                .as_deref()
                .is_none_or(|tariff_type| tariff_type == "REGULAR"),
            starts_at: tariff
                .elements
                .iter()
                .filter_map(Element::get_start_time)
                .chain(tariff.start_date_time.as_deref().and_then(parse_timestamp))
                .max(),
            ends_at: tariff.end_date_time.as_deref().and_then(parse_timestamp),
            rates: tariff.get_net_rates(),
        };
        let entries = self
            .0
            .entry(tariff.id.as_str().to_ascii_uppercase())
            .or_insert_with(|| Vec::with_capacity(1));
        entries.retain(|other| !other.party.eq_ignore_ascii_case(&entry.party));
        entries.push(entry);
    }

    /// Returns the gross price of the regular tariffs among `ids` that are valid at `now`, if they agree.
    pub(super) fn find_price(
        &self,
        party: &str,
        ids: &[Scalar],
        country_code: &str,
        now: DateTime<Utc>,
    ) -> Option<Price> {
        let rates = ids
            .iter()
            .filter_map(|id| self.find_entry(party, id.as_str()))
            .filter(|entry| {
                entry.is_regular
                    && entry.starts_at.is_none_or(|time| time <= now)
                    && entry.ends_at.is_none_or(|time| now < time)
            })
            .map(|entry| entry.rates)
            .all_equal_value()
            .ok()??;
        Price::new(
            rates.per_kwh.add_vat(country_code)?,
            rates.per_hour.add_vat(country_code)? / dec!(60),
        )
    }

    /// Platforms publish their customers' tariffs under their own party id, so an id that only one
    /// party uses also resolves.
    fn find_entry(&self, party: &str, id: &str) -> Option<&CatalogEntry> {
        let entries = self.0.get(&id.to_ascii_uppercase())?;
        entries
            .iter()
            .find(|entry| entry.party.eq_ignore_ascii_case(party))
            .or_else(|| entries.iter().exactly_one().ok())
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn create_tariff(components: Value) -> Value {
        json!({
            "country_code": "NL", "party_id": "AAA", "id": "T1", "currency": "EUR",
            "elements": [{ "price_components": components }],
        })
    }

    fn create_energy_tariff(changes: Value) -> Value {
        let mut tariff = create_tariff(json!([{ "type": "ENERGY", "price": 0.5 }]));
        tariff
            .as_object_mut()
            .unwrap()
            .extend(changes.as_object().unwrap().clone());
        tariff
    }

    fn find_price(tariffs: &[Value]) -> Option<Price> {
        let mut catalog = TariffCatalog::default();
        tariffs
            .iter()
            .for_each(|tariff| catalog.insert(Tariff::parse(&tariff.to_string()).unwrap()));
        let ids = [Scalar::deserialize(json!("t1")).unwrap()];
        catalog.find_price(
            "NL*AAA",
            &ids,
            "NL",
            "2027-01-01T00:00:00Z".parse().unwrap(),
        )
    }

    #[test]
    fn adds_the_standard_vat_where_the_tariff_gives_none() {
        assert_eq!(
            find_price(&[create_energy_tariff(json!({}))]),
            Price::new(dec!(0.605), dec!(0))
        );
    }

    #[test]
    fn adds_the_vat_of_each_component_and_converts_hours_to_minutes() {
        let tariff = create_tariff(json!([
            { "type": "ENERGY", "price": "0.5000", "vat": "10.0" },
            { "type": "TIME", "price": 3, "vat": 0 },
        ]));

        assert_eq!(find_price(&[tariff]), Price::new(dec!(0.55), dec!(0.05)));
    }

    #[test]
    fn ignores_a_flat_fee_of_zero() {
        let tariff = create_tariff(
            json!([{ "type": "FLAT", "price": 0.0 }, { "type": "ENERGY", "price": 0.5, "vat": 0 }]),
        );

        assert_eq!(find_price(&[tariff]), Price::new(dec!(0.5), dec!(0)));
    }

    #[test]
    fn a_flat_or_parking_fee_makes_the_price_unknown() {
        for dimension in ["FLAT", "PARKING_TIME"] {
            let tariff = create_tariff(
                json!([{ "type": dimension, "price": 1 }, { "type": "ENERGY", "price": 0.5 }]),
            );

            assert_eq!(find_price(&[tariff]), None, "{dimension}");
        }
    }

    #[test]
    fn a_restriction_makes_the_price_unknown() {
        let mut tariff = create_energy_tariff(json!({}));
        tariff["elements"][0]["restrictions"] = json!({ "start_time": "20:00", "max_kwh": null });

        assert_eq!(find_price(&[tariff]), None);
    }

    #[test]
    fn a_start_date_restricts_only_until_it_has_passed() {
        let has_price = ["2026-12-31", "2027-01-02"].map(|date| {
            let mut tariff = create_energy_tariff(json!({}));
            tariff["elements"][0]["restrictions"] = json!({ "start_date": date });
            find_price(&[tariff]).is_some()
        });

        assert_eq!(has_price, [true, false]);
    }

    #[test]
    fn a_minimum_price_makes_the_price_unknown() {
        assert_eq!(
            find_price(&[create_energy_tariff(
                json!({ "min_price": { "excl_vat": 2 } })
            )]),
            None
        );
    }

    #[test]
    fn an_expired_tariff_does_not_apply() {
        assert_eq!(
            find_price(&[create_energy_tariff(
                json!({ "end_date_time": "2026-12-31T00:00:00Z" })
            )]),
            None
        );
    }

    #[test]
    fn a_tariff_for_payment_at_the_station_does_not_apply() {
        assert_eq!(
            find_price(&[create_energy_tariff(json!({ "type": "AD_HOC_PAYMENT" }))]),
            None
        );
    }

    #[test]
    fn resolves_an_id_that_only_one_other_party_uses() {
        assert!(find_price(&[create_energy_tariff(json!({ "party_id": "BBB" }))]).is_some());
    }

    #[test]
    fn does_not_guess_between_two_other_parties() {
        let tariffs =
            ["BBB", "CCC"].map(|party_id| create_energy_tariff(json!({ "party_id": party_id })));

        assert_eq!(find_price(&tariffs), None);
    }
}
