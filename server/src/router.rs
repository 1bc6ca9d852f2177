//! Registers every route once, for both routing and the OpenAPI document.

use std::time::Duration;

use axum::extract::{DefaultBodyLimit, MatchedPath, Request, State};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum::{Router, middleware};
use sqlx::PgPool;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::SizeAbove;
use tower_http::compression::{CompressionLayer, CompressionLevel, DefaultPredicate, Predicate};
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::TraceLayer;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::state::AppState;
use crate::{
    accounts, alerts, billing, favourites, free_drive, monitoring, ocpi, ocpp, personal_data,
    places, push, rate_limit, reports, rfid, roads, sessions, stations, subscriptions, support,
    trips, vehicles, venues,
};

/// Routes that take uploads or partner data set their own limit.
const MAX_BODY_BYTES: usize = 64 * 1024;
/// A smaller body saves less time on the network than it takes to set up the encoder.
const MIN_COMPRESSED_BYTES: u64 = 4096;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// Includes reading the body, so it must cover a photo on a weak mobile connection.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(OpenApi)]
#[openapi(info(title = "Ohmward API"), components(schemas(ErrorBody)))]
struct ApiDocument;

/// Every route except those of `reports`, which take uploads.
fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(get_health))
        .merge(accounts::create_router())
        .merge(alerts::create_router())
        .merge(billing::create_router())
        .merge(favourites::create_router())
        .merge(free_drive::create_router())
        .merge(ocpi::create_router())
        .merge(ocpp::create_router())
        .merge(personal_data::create_router())
        .merge(places::create_router())
        .merge(push::create_router())
        .merge(rfid::create_router())
        .merge(roads::create_router())
        .merge(sessions::create_router())
        .merge(stations::create_router())
        .merge(subscriptions::create_router())
        .merge(support::create_router())
        .merge(trips::create_router())
        .merge(vehicles::create_router())
        .merge(venues::create_router())
}

pub fn create_router(state: &AppState) -> Router {
    let routes = Router::from(collect_routes())
        .fallback(async || ApiError::not_found("route_not_found", "no route has this path"));
    let upload_routes = Router::from(reports::create_router());

    add_layers(routes, state, REQUEST_TIMEOUT)
        .merge(add_layers(upload_routes, state, UPLOAD_TIMEOUT))
        .with_state(state.clone())
}

fn add_layers(routes: Router<AppState>, state: &AppState, timeout: Duration) -> Router<AppState> {
    let cors = CorsLayer::new()
        .allow_origin(state.settings.cors_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([header::CONTENT_DISPOSITION, header::RETRY_AFTER])
        .max_age(Duration::from_secs(3600));
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES)));
    // Outermost first. Each further call of `Router::layer` would box every request once more.
    let layers = (
        cors,
        middleware::from_fn_with_state(state.clone(), rate_limit::limit_requests),
        state.socket_layer.clone(),
        middleware::from_fn(monitoring::record_request),
        TraceLayer::new_for_http().make_span_with(create_request_span),
        compression,
        middleware::map_response_with_state(timeout, add_timeout_body),
        TimeoutLayer::with_status_code(StatusCode::GATEWAY_TIMEOUT, timeout),
        CatchPanicLayer::custom(|_| {
            ApiError::internal(anyhow::anyhow!("handler panicked")).into_response()
        }),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    );

    routes
        .method_not_allowed_fallback(async || {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "method_not_allowed",
                "the route does not take this method",
            )
        })
        .layer(layers)
}

pub fn create_openapi() -> utoipa::openapi::OpenApi {
    let mut document = collect_routes()
        .merge(reports::create_router())
        .into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            for status_range in ["4XX", "5XX"] {
                operation
                    .responses
                    .responses
                    .insert(status_range.to_owned(), error_response.clone().into());
            }
        }
    }
    document
}

/// Answers 200 when the instance has loaded its data and reaches the database.
#[utoipa::path(get, path = "/health", responses((status = OK, description = "Ready")))]
async fn get_health(State(pool): State<PgPool>) -> ApiResult<()> {
    pool.acquire().await?;
    Ok(())
}

async fn add_timeout_body(
    State(timeout): State<Duration>,
    response: impl IntoResponse,
) -> Response {
    let response = response.into_response();
    if response.status() != StatusCode::GATEWAY_TIMEOUT {
        return response;
    }
    let message = format!("the request took longer than {} s", timeout.as_secs());
    ApiError::new(StatusCode::GATEWAY_TIMEOUT, "request_timeout", message).into_response()
}

/// Records the route pattern only, because paths and query strings hold positions and tokens.
fn create_request_span(request: &Request) -> tracing::Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
