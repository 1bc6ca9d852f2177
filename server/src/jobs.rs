//! Durable jobs, queued in PostgreSQL, and timed jobs.

use std::time::Duration;

use graphile_worker::{
    BatchTaskHandler, JobSpec, TaskHandler, Worker, WorkerContext, WorkerOptions,
    WorkerRecoveryConfig, WorkerUtils,
};
use sqlx::{PgConnection, PgPool};
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;
use crate::{alerts, billing, database, mail, push};

const SCHEMA: &str = "graphile_worker";
const CONCURRENCY: usize = 12;
/// Jobs run in ascending order of priority, 0 by default, so a burst of alerts delays no payment.
pub const ALERT_DELIVERY_PRIORITY: i16 = 1;
pub const ALERT_FAN_OUT_PRIORITY: i16 = 2;

pub struct JobQueue(WorkerUtils);

impl JobQueue {
    pub fn new(pool: &PgPool) -> Self {
        Self(WorkerUtils::new(pool.clone(), SCHEMA))
    }

    pub async fn migrate(&self) -> anyhow::Result<()> {
        Ok(self.0.migrate().await?)
    }

    /// Queues `job` on `connection`, so that it commits with the caller's transaction.
    pub async fn enqueue<T: TaskHandler>(
        &self,
        connection: &mut PgConnection,
        job: T,
        spec: JobSpec,
    ) -> anyhow::Result<()> {
        self.0
            .clone()
            .with_executor(connection)
            .add_job(job, spec)
            .await?;
        Ok(())
    }

    /// Like [`Self::enqueue`], for one job that handles all of `items`.
    pub async fn enqueue_batch<T: BatchTaskHandler>(
        &self,
        connection: &mut PgConnection,
        items: Vec<T>,
        spec: JobSpec,
    ) -> anyhow::Result<()> {
        self.0
            .clone()
            .with_executor(connection)
            .add_batch_job(items, spec)
            .await?;
        Ok(())
    }
}

/// Returns the application state inside a job.
pub fn get_state(context: &WorkerContext) -> &AppState {
    context
        .get_ext()
        .expect("create_worker registers the AppState extension")
}

/// The worker claims and completes jobs through `queue_pool`. The jobs themselves use `state.pool`.
pub async fn create_worker(state: &AppState, queue_pool: &PgPool) -> anyhow::Result<Worker> {
    // Without recovery, a job held by a killed instance stays locked for 4 hours.
    let recovery = WorkerRecoveryConfig::default()
        .heartbeat_interval(Duration::from_secs(5))
        .sweep_interval(Duration::from_secs(10))
        .sweep_threshold(Duration::from_secs(30))
        .recovery_delay(Duration::ZERO);
    let options = WorkerOptions::default()
        .pg_pool(queue_pool.clone())
        .schema(SCHEMA)
        .concurrency(CONCURRENCY)
        .worker_recovery(recovery)
        .listen_os_shutdown_signals(false)
        .shutdown_signal(state.shutdown.clone().cancelled_owned())
        .add_extension(state.clone());

    let registrations = [
        alerts::register_jobs,
        billing::register_jobs,
        mail::register_jobs,
        push::register_jobs,
    ];
    let options = registrations
        .iter()
        .fold(options, |options, register| register(options));
    Ok(options.init().await?)
}

/// Runs queued jobs until shutdown, and restarts the worker after a failure such as a lost database.
pub async fn run_worker(state: AppState) {
    let queue_pool = database::create_job_queue_pool(&state.pool);
    while !state.shutdown.is_cancelled() {
        let result =
            async { anyhow::Ok(create_worker(&state, &queue_pool).await?.run().await?) }.await;
        if let Err(error) = result {
            tracing::error!("job worker failed: {error:#}");
            tokio::time::sleep(Duration::from_secs(1)).await;
        }
    }
}

/// Runs `task` on every instance by `schedule`: six cron fields, seconds first, in UTC.
pub async fn schedule_task<F>(
    state: &AppState,
    name: &'static str,
    schedule: &str,
    task: fn(AppState) -> F,
) -> anyhow::Result<()>
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let task_state = state.clone();
    let job = Job::new_async(schedule, move |_, _| {
        let run = task(task_state.clone());
        Box::pin(async move {
            if let Err(error) = run.await {
                tracing::error!("timed job {name} failed: {error:#}");
            }
        })
    })?;
    state
        .scheduler
        .get_or_try_init(JobScheduler::new)
        .await?
        .add(job)
        .await?;
    Ok(())
}

/// Starts the tasks that `schedule_task` registered.
pub async fn start_scheduler(state: &AppState) -> anyhow::Result<()> {
    Ok(state
        .scheduler
        .get_or_try_init(JobScheduler::new)
        .await?
        .start()
        .await?)
}
