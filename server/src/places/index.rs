//! The in-memory text indexes of one instance, and their reloading.

use std::sync::Arc;
use std::time::{Duration, Instant};

use arc_swap::ArcSwap;
use geo::Point;
use ohmward_places::search::{Document, DocumentKind, IndexBuilder, SearchIndex, SearchOptions};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::sync::Notify;
use uuid::Uuid;

use super::place::{PlaceKind, get_country_name};
use crate::database::read_next_row;
use crate::i18n::Language;
use crate::notifications::{Delivery, Event, Subscription};
use crate::state::AppState;

/// After a reload, wait this many times its duration, so that frequent changes cost 5% of a core.
const PAUSE_FACTOR: u32 = 20;
const RETRY_DELAY: Duration = Duration::from_secs(5);

/// Tells every instance to reload one of its two indexes.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub enum IndexOutdated {
    Places,
    Stations,
}

impl Event for IndexOutdated {
    const TOPIC: &'static str = "place_index_outdated";
}

/// Holds terms and ids only. A search reads the text of its few results from the database.
#[derive(Default)]
pub struct PlaceIndex {
    places: ArcSwap<Segment>,
    stations: ArcSwap<Segment>,
}

#[derive(Default)]
struct Segment {
    index: SearchIndex,
    /// By document index.
    ids: Vec<Uuid>,
}

pub struct ScoredId {
    pub id: Uuid,
    pub score: f32,
}

impl PlaceIndex {
    /// Returns up to `options.limit` places, and as many stations that can rank among them.
    pub(super) fn search(&self, terms: &[String], options: SearchOptions) -> Vec<ScoredId> {
        let mut matches = self.places.load().search(terms, options);
        if !options.streets_only {
            let last_place = matches.get(options.limit - 1);
            let minimum_score = last_place.map_or(options.minimum_score, |place| place.score);
            matches.extend(self.stations.load().search(
                terms,
                SearchOptions {
                    minimum_score,
                    ..options
                },
            ));
        }
        matches
    }

    async fn reload(&self, pool: &PgPool, subject: IndexOutdated) -> anyhow::Result<()> {
        let (segment, (builder, ids)) = match subject {
            IndexOutdated::Places => (&self.places, read_places(pool).await?),
            IndexOutdated::Stations => (&self.stations, read_stations(pool).await?),
        };
        let index = tokio::task::spawn_blocking(|| builder.build()).await?;
        segment.store(Arc::new(Segment { index, ids }));
        Ok(())
    }
}

impl Segment {
    fn search(&self, terms: &[String], options: SearchOptions) -> Vec<ScoredId> {
        let matches = self.index.search(terms, options).into_iter();
        matches
            .map(|found| ScoredId {
                id: self.ids[found.document_index],
                score: found.score,
            })
            .collect()
    }
}

/// Loads both indexes in parallel, and keeps them current until shutdown.
pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let loads = [IndexOutdated::Places, IndexOutdated::Stations]
        .map(|subject| tokio::spawn(start_segment(state.clone(), subject)));
    for load in loads {
        load.await??;
    }
    Ok(())
}

async fn start_segment(state: AppState, subject: IndexOutdated) -> anyhow::Result<()> {
    let subscription = state.notifications.subscribe();
    state.place_index.reload(&state.pool, subject).await?;
    tokio::spawn(async move {
        let outdated = Notify::new();
        tokio::select! {
            () = forward_events(subscription, subject, &outdated) => {}
            () = reload_when_outdated(&state, subject, &outdated) => {}
            () = state.shutdown.cancelled() => {}
        }
    });
    Ok(())
}

/// `outdated` stores one permit at most, so the events that arrive during a reload cause one more.
async fn forward_events(
    mut subscription: Subscription<IndexOutdated>,
    subject: IndexOutdated,
    outdated: &Notify,
) {
    loop {
        match subscription.receive().await {
            Delivery::Event(event) if event != subject => {}
            Delivery::Event(_) | Delivery::Resynchronize => outdated.notify_one(),
        }
    }
}

async fn reload_when_outdated(state: &AppState, subject: IndexOutdated, outdated: &Notify) {
    loop {
        outdated.notified().await;
        let started_at = Instant::now();
        let pause = match state.place_index.reload(&state.pool, subject).await {
            Ok(()) => started_at.elapsed() * PAUSE_FACTOR,
            Err(error) => {
                tracing::error!("cannot reload the search index of {subject:?}: {error:#}");
                outdated.notify_one();
                RETRY_DELAY
            }
        };
        tokio::time::sleep(pause).await;
    }
}

async fn read_places(pool: &PgPool) -> sqlx::Result<(IndexBuilder, Vec<Uuid>)> {
    let mut rows = sqlx::query!(
        r#"SELECT id, kind AS "kind: PlaceKind", name, alternate_names, population, lat, lon,
               concat_ws(' ', locality, postcodes) AS "context!", country_code
           FROM places"#
    )
    .fetch(pool);

    let (mut builder, mut ids) = (IndexBuilder::default(), Vec::new());
    while let Some(row) = read_next_row(&mut rows).await? {
        let country_name = get_country_name(&row.country_code.unwrap_or_default(), Language::En);
        builder.add_document(&Document {
            kind: match row.kind {
                PlaceKind::City => DocumentKind::City {
                    population: row.population.unsigned_abs(),
                },
                PlaceKind::Postcode => DocumentKind::Postcode,
                _ => DocumentKind::Street,
            },
            name: &row.name,
            alternate_names: &row.alternate_names,
            context: &format!("{country_name} {}", row.context),
            position: Point::new(row.lon, row.lat),
        });
        ids.push(row.id);
    }
    Ok((builder, ids))
}

async fn read_stations(pool: &PgPool) -> sqlx::Result<(IndexBuilder, Vec<Uuid>)> {
    let mut rows = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", lat AS "lat!", lon AS "lon!",
               concat_ws(' ', operator, address, postal_code, city) AS "context!"
           FROM visible_stations"#
    )
    .fetch(pool);

    let (mut builder, mut ids) = (IndexBuilder::default(), Vec::new());
    while let Some(row) = read_next_row(&mut rows).await? {
        builder.add_document(&Document {
            kind: DocumentKind::Station,
            name: &row.name,
            alternate_names: &[],
            context: &row.context,
            position: Point::new(row.lon, row.lat),
        });
        ids.push(row.id);
    }
    Ok((builder, ids))
}
