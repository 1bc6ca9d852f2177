//! `POST /routes`.

use std::io;
use std::sync::Arc;
use std::thread::available_parallelism;

use axum::extract::State;
use axum::response::{IntoResponse, Response};
use ohmward_routing::planner::Plan;
use tokio::sync::Semaphore;

use super::gap::{ChargingGap, PlanErrorBody};
use super::itinerary::create_trip_plan;
use super::network::Network;
use super::request::{RouteRequest, TripObjective};
use super::response::{ObjectiveSummary, TripPlan};
use super::search::{find_sections, search_plans};
use super::trip::Trip;
use crate::accounts::OptionalUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;
use crate::venues;

/// Runs plans on blocking threads, and leaves one core to the other requests.
pub struct TripPlanner {
    permits: Arc<Semaphore>,
}

pub enum PlanError {
    Api(ApiError),
    Gap(ChargingGap),
}

impl From<ApiError> for PlanError {
    fn from(error: ApiError) -> Self {
        Self::Api(error)
    }
}

impl IntoResponse for PlanError {
    fn into_response(self) -> Response {
        match self {
            Self::Api(error) => error.into_response(),
            Self::Gap(gap) => gap.into_response(),
        }
    }
}

impl TripPlanner {
    pub fn new() -> io::Result<Self> {
        let permit_count = (available_parallelism()?.get() - 1).max(1);
        Ok(Self {
            permits: Arc::new(Semaphore::new(permit_count)),
        })
    }

    pub(super) async fn plan_trip(&self, trip: Trip) -> Result<TripPlan, PlanError> {
        let permit = self
            .permits
            .clone()
            .acquire_owned()
            .await
            .map_err(ApiError::internal)?;
        let task = tokio::task::spawn_blocking(move || {
            // The permit moves here, so that a client that disconnects does not release it early.
            let _permit = permit;
            compute_plan(&trip)
        });
        task.await.map_err(ApiError::from)?
    }
}

/// Plans a trip with charging stops.
#[utoipa::path(
    post,
    path = "/routes",
    security((), ("bearer" = [])),
    responses(
        (status = OK, body = TripPlan),
        (status = UNPROCESSABLE_ENTITY, description = "The request is invalid, or no plan exists", body = PlanErrorBody),
    ),
)]
pub async fn plan_route(
    State(state): State<AppState>,
    OptionalUser(user): OptionalUser,
    Json(request): Json<RouteRequest>,
) -> Result<Json<TripPlan>, PlanError> {
    let trip = Trip::load(&state, user.map(|user| user.id), request).await?;
    let mut plan = state.trip_planner.plan_trip(trip).await?;
    for stop in &mut plan.stops {
        stop.nearby = venues::list_stop_kinds(
            &state.pool,
            stop.station_id,
            stop.arrival_at,
            stop.charge_min,
        )
        .await?;
    }
    Ok(Json(plan))
}

fn compute_plan(trip: &Trip) -> Result<TripPlan, PlanError> {
    let sections = find_sections(trip)?;
    let (network, best_plans) = search_plans(trip, &sections).map_err(PlanError::Gap)?;
    let plan = select_plan(trip, &network, &best_plans)?;
    let objectives = best_plans.iter().map(|(objective, plan)| ObjectiveSummary {
        objective: *objective,
        duration_min: plan.duration_min,
        cost_eur: trip.get_plan_cost(plan),
        stop_count: plan.stops.len() as u32,
    });
    Ok(create_trip_plan(
        trip,
        &sections,
        &network,
        &plan,
        objectives.collect(),
    )?)
}

fn select_plan(
    trip: &Trip,
    network: &Network,
    best_plans: &[(TripObjective, Plan)],
) -> ApiResult<Plan> {
    let plan = match &trip.request.chosen_stops {
        Some(stops) => {
            let indexes: Option<Vec<usize>> = stops
                .iter()
                .map(|stop| network.find_candidate_index(stop))
                .collect();
            indexes.and_then(|indexes| {
                network.with_problem(|problem| problem.evaluate_stops(&indexes))
            })
        }
        None => {
            let best = best_plans
                .iter()
                .find(|(objective, _)| *objective == trip.request.objective);
            best.map(|(_, plan)| plan.clone())
        }
    };
    plan.ok_or_else(|| {
        let message = "a chosen stop is unknown, unusable for this car, closed on arrival, out of order or out of range";
        ApiError::unprocessable("chosen_stops_unusable", message).with_field("chosenStops")
    })
}
