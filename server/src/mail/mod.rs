//! Outgoing mail, sent over SMTP by a durable job.

use anyhow::{Context, ensure};
use graphile_worker::{IntoTaskHandlerResult, JobSpec, TaskHandler, WorkerContext, WorkerOptions};
use lettre::message::header::ContentType;
use lettre::message::{Attachment, Mailbox, MultiPart, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use serde_with::base64::Base64;
use serde_with::serde_as;
use sqlx::PgConnection;
use url::Url;

use crate::error::{ApiError, ApiResult};
use crate::jobs;
use crate::outbound::is_loopback_host;
use crate::state::AppState;

/// With the queue's exponential back-off, the attempts span about 10 hours.
const MAX_ATTEMPTS: i16 = 11;

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// `smtps://user:password@host`, or `smtp://user:password@host?tls=required`.
    #[arg(long, env, requires = "mail_from")]
    pub smtp_url: Option<SecretString>,

    /// The sender of all mail, such as `Ohmward <hello@example.com>`.
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,
}

pub struct Mailer(Option<Sender>);

struct Sender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

/// A plain-text mail.
#[derive(Debug, Serialize, Deserialize)]
pub struct Mail {
    pub to: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
    pub attachment: Option<PdfAttachment>,
}

#[serde_as]
#[derive(Debug, Serialize, Deserialize)]
pub struct PdfAttachment {
    pub file_name: String,
    #[serde_as(as = "Base64")]
    pub content: Vec<u8>,
}

impl Mailer {
    pub fn new(settings: &Settings) -> anyhow::Result<Self> {
        let (Some(smtp_url), Some(from)) = (&settings.smtp_url, &settings.mail_from) else {
            return Ok(Self(None));
        };
        let url = Url::parse(smtp_url.expose_secret()).context("SMTP_URL is not a URL")?;
        let requires_tls = url.scheme() == "smtps"
            || url
                .query_pairs()
                .any(|pair| pair == ("tls".into(), "required".into()));
        ensure!(
            requires_tls || url.host_str().is_some_and(is_loopback_host),
            "SMTP_URL must start with smtps:// or end in ?tls=required"
        );
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())?.build();
        Ok(Self(Some(Sender {
            transport,
            from: from.clone(),
        })))
    }

    /// Fails with 503 for an operation that is useless without its mail.
    pub fn check_configured(&self) -> ApiResult<()> {
        match self.0 {
            Some(_) => Ok(()),
            None => Err(ApiError::unavailable(
                "mail_not_configured",
                "SMTP_URL is not set",
            )),
        }
    }
}

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<Mail>()
}

/// Queues `mail` in the caller's transaction. Does nothing when mail is not configured.
pub async fn enqueue_mail(
    state: &AppState,
    connection: &mut PgConnection,
    mail: Mail,
) -> anyhow::Result<()> {
    if state.mailer.0.is_none() {
        return Ok(());
    }
    let spec = JobSpec {
        max_attempts: Some(MAX_ATTEMPTS),
        ..JobSpec::default()
    };
    state.jobs.enqueue(connection, mail, spec).await
}

impl TaskHandler for Mail {
    const IDENTIFIER: &'static str = "send_mail";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        match send_mail(jobs::get_state(&context), self).await {
            // A job that fails for the last time would keep its address and text in the queue.
            Err(error) if *context.job().attempts() >= MAX_ATTEMPTS => {
                tracing::error!("discarded a mail after {MAX_ATTEMPTS} attempts: {error:#}");
                Ok(())
            }
            result => result,
        }
    }
}

async fn send_mail(state: &AppState, mail: Mail) -> anyhow::Result<()> {
    let sender = state.mailer.0.as_ref().context("SMTP_URL is not set")?;
    let mut builder = Message::builder()
        .from(sender.from.clone())
        .to(Mailbox::new(None, mail.to.parse()?))
        .subject(mail.subject);
    if let Some(address) = mail.reply_to {
        builder = builder.reply_to(Mailbox::new(None, address.parse()?));
    }
    let text = SinglePart::plain(mail.body);
    let message = match mail.attachment {
        Some(PdfAttachment { file_name, content }) => {
            let file =
                Attachment::new(file_name).body(content, ContentType::parse("application/pdf")?);
            builder.multipart(MultiPart::mixed().singlepart(text).singlepart(file))
        }
        None => builder.singlepart(text),
    };
    sender.transport.send(message?).await?;
    Ok(())
}
