//! The socket.io namespace `/sessions`, which sends a driver each change of their sessions.

use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use socketioxide::extract::{Data, SocketRef};
use socketioxide::handler::ConnectHandler;
use uuid::Uuid;

use super::routes::load_resource;
use crate::accounts::{AuthenticatedUser, authenticate_token};
use crate::billing::BillChanged;
use crate::error::ApiResult;
use crate::notifications::{self, Delivery};
use crate::state::AppState;

const NAMESPACE: &str = "/sessions";
/// Its payload is a `Session`.
const SESSION_EVENT: &str = "session";
/// Changes may have been missed, so the app reloads its sessions.
const RESYNC_EVENT: &str = "resync";

#[derive(Clone, Serialize, Deserialize)]
pub struct SessionChanged {
    pub session_id: Uuid,
    pub user_id: Uuid,
}

impl notifications::Event for SessionChanged {
    const TOPIC: &'static str = "session_changed";
}

#[derive(Deserialize)]
struct Handshake {
    token: String,
}

pub fn start(state: &AppState) {
    let handshake_state = state.clone();
    let authenticate = move |socket: SocketRef, Data(handshake): Data<Handshake>| {
        let state = handshake_state.clone();
        async move {
            let user = authenticate_token(&state, &handshake.token)
                .await
                .map_err(|error| error.code())?;
            state
                .socket_limit
                .admit_socket(&socket)
                .map_err(|error| error.code())?;
            socket.extensions.insert(user);
            socket.join(user.id.to_string());
            Ok::<_, &str>(())
        }
    };
    state.io.ns(NAMESPACE, (async || {}).with(authenticate));

    let mut session_changes = state.notifications.subscribe::<SessionChanged>();
    let mut bill_changes = state.notifications.subscribe::<BillChanged>();
    let state = state.clone();
    tokio::spawn(async move {
        loop {
            tokio::select! {
                () = state.shutdown.cancelled() => return,
                delivery = session_changes.receive() => match delivery {
                    Delivery::Event(change) => forward_change(&state, change.user_id, change.session_id),
                    Delivery::Resynchronize => request_resync(&state).await,
                },
                delivery = bill_changes.receive() => match delivery {
                    Delivery::Event(change) => forward_change(&state, change.user_id, change.bill_id),
                    Delivery::Resynchronize => request_resync(&state).await,
                },
            }
        }
    });
}

fn forward_change(state: &AppState, user_id: Uuid, session_id: Uuid) {
    let sockets = state
        .io
        .of(NAMESPACE)
        .map(|namespace| namespace.to(user_id.to_string()).sockets())
        .unwrap_or_default();
    if sockets.is_empty() {
        return;
    }
    let state = state.clone();
    tokio::spawn(async move {
        match send_session(&state, user_id, session_id, &sockets).await {
            // The bill of a fee or of a refused start has no session.
            Err(error) if error.status() != StatusCode::NOT_FOUND => {
                tracing::warn!("cannot send session {session_id}: {error}");
                sockets
                    .iter()
                    .for_each(|socket| emit_event(socket, RESYNC_EVENT, &()));
            }
            _ => {}
        }
    });
}

async fn send_session(
    state: &AppState,
    user_id: Uuid,
    session_id: Uuid,
    sockets: &[SocketRef],
) -> ApiResult<()> {
    let session = load_resource(state, user_id, session_id).await?;
    // A token can be revoked while its socket stays connected.
    let valid_ids = sqlx::query_scalar!(
        "SELECT id FROM auth_sessions WHERE user_id = $1 AND expires_at > $2",
        user_id,
        state.clock.now()
    )
    .fetch_all(&state.pool)
    .await?;
    for socket in sockets {
        match socket.extensions.get::<AuthenticatedUser>() {
            Some(user) if valid_ids.contains(&user.auth_session_id) => {
                emit_event(socket, SESSION_EVENT, &session)
            }
            _ => socket.close_connection(),
        }
    }
    Ok(())
}

async fn request_resync(state: &AppState) {
    if let Some(namespace) = state.io.of(NAMESPACE)
        && let Err(error) = namespace.emit(RESYNC_EVENT, &()).await
    {
        tracing::debug!("cannot send {RESYNC_EVENT} to every socket: {error}");
    }
}

/// Closes a connection whose buffer is full, so that the app reconnects and reloads.
fn emit_event(socket: &SocketRef, event: &str, payload: &impl Serialize) {
    if socket.emit(event, payload).is_err() {
        socket.close_connection();
    }
}
