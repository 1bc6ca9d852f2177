//! What a driver would pay at a connector.

use axum::extract::State;
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::pricing::Tariff;
use crate::accounts::AuthenticatedUser;
use crate::billing::PREAUTHORISATION_EUR;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::stations::{self, ConnectorOffer, ConnectorType, CurrentType, PointStatus};
use crate::subscriptions;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChargingLocation {
    pub station_id: Uuid,
    pub station_name: String,
    pub address: String,
    pub country_code: String,
    pub time_zone: String,
    /// The label or EVSE id printed on the charge point.
    #[schema(required)]
    pub point_label: Option<String>,
    #[schema(required)]
    pub connector_type: Option<ConnectorType>,
    #[schema(required)]
    pub current_type: Option<CurrentType>,
    /// The connector's rated power.
    #[schema(required)]
    pub power_kw: Option<Decimal>,
}

/// Prices in euros, VAT included.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChargingPrice {
    pub price_per_kwh: Decimal,
    pub price_per_min: Decimal,
    /// Zero without a subscription.
    pub discount_pct: Decimal,
    #[schema(required)]
    pub plan_name: Option<String>,
    pub discounted_price_per_kwh: Decimal,
    pub discounted_price_per_min: Decimal,
}

impl ChargingPrice {
    pub fn new(tariff: &Tariff, plan_name: Option<String>) -> Self {
        Self {
            price_per_kwh: tariff.price_per_kwh,
            price_per_min: tariff.price_per_min,
            discount_pct: tariff.discount_pct,
            plan_name,
            discounted_price_per_kwh: tariff.apply_discount(tariff.price_per_kwh),
            discounted_price_per_min: tariff.apply_discount(tariff.price_per_min),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChargeQuote {
    connector_id: Uuid,
    location: ChargingLocation,
    point_status: PointStatus,
    price: ChargingPrice,
    /// Reserved on the card at the start. A cost above it is charged as a second payment.
    preauthorisation_eur: Decimal,
}

/// A startable connector with one driver's price.
pub struct Quote {
    pub offer: ConnectorOffer,
    pub location: ChargingLocation,
    pub tariff: Tariff,
    pub plan_name: Option<String>,
}

/// Returns the connector and the driver's price. Answers 409 `connector_not_startable` for a
/// connector that is paid at the station.
#[utoipa::path(
    get, path = "/connectors/{connectorId}/quote", security(("bearer" = [])), params(("connectorId" = Uuid, Path)),
    responses((status = OK, body = ChargeQuote)),
)]
pub async fn get_charge_quote(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(connector_id): Path<Uuid>,
) -> ApiResult<Json<ChargeQuote>> {
    let quote = load_quote(&state, user.id, connector_id).await?;
    Ok(Json(ChargeQuote {
        connector_id,
        location: quote.location,
        point_status: quote.offer.status,
        price: ChargingPrice::new(&quote.tariff, quote.plan_name),
        preauthorisation_eur: PREAUTHORISATION_EUR,
    }))
}

pub async fn load_quote(state: &AppState, user_id: Uuid, connector_id: Uuid) -> ApiResult<Quote> {
    let mut connection = state.pool.acquire().await?;
    let offer = stations::get_connector_offer(&mut *connection, connector_id)
        .await?
        .ok_or_else(|| {
            ApiError::not_found("connector_not_found", "no connector has this id")
                .with_field("connectorId")
        })?;
    let Some(price) = offer.price.filter(|_| offer.is_startable()) else {
        let message = "the connector has no price or cannot be started remotely";
        return Err(
            ApiError::conflict("connector_not_startable", message).with_field("connectorId")
        );
    };
    let discounts =
        subscriptions::get_discounts(&mut *connection, Some(user_id), state.clock.now()).await?;
    let discount = offer
        .network_id
        .and_then(|network_id| discounts.get(&network_id));

    Ok(Quote {
        tariff: Tariff {
            price_per_kwh: price.per_kwh,
            price_per_min: price.per_min,
            discount_pct: discount.map_or(Decimal::ZERO, |discount| discount.discount_pct),
        },
        plan_name: discount.map(|discount| discount.plan_name.clone()),
        location: ChargingLocation {
            station_id: offer.station_id,
            station_name: offer.station_name.clone(),
            address: offer.address.clone(),
            country_code: offer.country_code.clone(),
            time_zone: offer.time_zone.clone(),
            point_label: offer.point_label.clone().or_else(|| offer.evse_id.clone()),
            connector_type: offer.connector_type,
            current_type: offer.current_type,
            power_kw: offer.power_kw.and_then(Decimal::from_f64),
        },
        offer,
    })
}
